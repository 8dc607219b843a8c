import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ListCard, useShowToast } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import {
  groupByResult,
  type RollCallDraft,
} from '../../services/rollCalls/rollCallDraft';
import { useRollCallActions } from '../../services/rollCalls/useRollCallDraft';
import type { Site } from '../../services/sites/siteQueries';
import { PersonResultRow } from './PersonResultRow';
import { useConfirmSheet } from '../../hooks/useConfirmSheet';

/** Asks for confirmation when anyone has not been seen. */
export function FinishRollCallButton({
  site,
  draft,
}: {
  site: Site;
  draft: RollCallDraft;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { finishRollCall } = useRollCallActions(site);
  const confirmation = useConfirmSheet(finishAndShowResult);
  const { notSeen, safe } = groupByResult(draft.people);
  const count = notSeen.length;

  function finishAndShowResult() {
    finishRollCall(draft);
    showToast(t('rollCalls.active.finished'));
    navigation.navigate('RollCallDetail', {
      siteId: site.id,
      rollCallId: draft.id,
    });
  }

  return (
    <>
      <Button
        variant={count === 0 && safe.length > 0 ? 'primary' : 'secondary'}
        label={t('rollCalls.active.finish')}
        onPress={count > 0 ? confirmation.open : finishAndShowResult}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        isDestructive
        title={t('rollCalls.confirmFinish.title', { count })}
        message={t('rollCalls.confirmFinish.message')}
        confirmLabel={t('rollCalls.confirmFinish.confirm', { count })}
        cancelLabel={t('rollCalls.confirmFinish.cancel')}
      >
        <ListCard>
          {notSeen.map(person => (
            <PersonResultRow key={person.id} person={person} />
          ))}
        </ListCard>
      </ConfirmSheet>
    </>
  );
}
