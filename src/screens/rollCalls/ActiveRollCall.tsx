import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column, Screen, ScreenHeader } from '../../components';
import { useNow } from '../../hooks/useNow';
import type { RollCallDraft } from '../../services/rollCalls/rollCallDraft';
import type { Site } from '../../services/sites/siteQueries';
import { formatRecentTime } from '../../utils/time';
import { AddPersonButton } from './AddPersonButton';
import { DiscardRollCallButton } from './DiscardRollCallButton';
import { DraftPeopleList } from './DraftPeopleList';
import { FinishRollCallButton } from './FinishRollCallButton';
import { RollCallProgress } from './RollCallProgress';
import { useSafeMarking } from './useSafeMarking';

export function ActiveRollCall({
  site,
  draft,
}: {
  site: Site;
  draft: RollCallDraft;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { toggleSafe, lastSafePerson, isListLocked } = useSafeMarking(
    site,
    draft,
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          backKind="close"
          title={t('rollCalls.title')}
          subtitle={t('rollCalls.active.startedAt', {
            time: formatRecentTime(draft.startedAt, site.timeZone, now),
          })}
          action={<DiscardRollCallButton site={site} />}
        />
      }
      footer={
        <>
          {lastSafePerson && (
            <Banner
              tone="success"
              icon={CircleCheck}
              message={t('rollCalls.active.markedSafe', {
                name: lastSafePerson.fullName,
              })}
              action={{
                label: t('rollCalls.active.undo'),
                onPress: () => toggleSafe(lastSafePerson),
              }}
            />
          )}
          <FinishRollCallButton site={site} draft={draft} />
        </>
      }
    >
      <Column fills style={isListLocked && styles.lockedList}>
        <DraftPeopleList
          people={draft.people}
          header={<RollCallProgress draft={draft} timeZone={site.timeZone} />}
          footer={<AddPersonButton site={site} />}
          onToggleSafe={toggleSafe}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lockedList: { pointerEvents: 'none' },
});
