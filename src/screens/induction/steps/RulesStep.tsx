import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CheckboxRow, EmptyState } from '../../../components';
import { acknowledgeRules } from '../../../services/induction/draftEdits';
import { updateDraft } from '../../../services/induction/inductionDrafts';
import { useSession } from '../../../services/session/SessionContext';
import { NoticeList } from '../../notices/NoticeList';
import { useInduction } from '../InductionContext';
import { StepScreen } from './StepScreen';

export function RulesStep() {
  const { t } = useTranslation();
  const session = useSession();
  const { site, answers } = useInduction();
  const { revision, rulesAcknowledgedAt } = answers;

  function setIsAcknowledged(isAcknowledged: boolean) {
    if (isAcknowledged) {
      acknowledgeRules(session, site.id, revision);
    } else {
      updateDraft(session, site.id, { rulesAcknowledgement: null });
    }
  }

  if (revision.notices.length === 0) {
    return (
      <StepScreen title={t('induction.rules.title')}>
        <EmptyState
          icon={Megaphone}
          tone="neutral"
          title={t('induction.rules.emptyTitle')}
          message={t('induction.rules.emptyMessage')}
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen title={t('induction.rules.title')}>
      <NoticeList notices={revision.notices} />
      <Card style={styles.checkboxCard}>
        <CheckboxRow
          label={t('induction.rules.acknowledge')}
          isChecked={rulesAcknowledgedAt !== null}
          onChange={setIsAcknowledged}
        />
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  // The checkbox scrolls with the notices, so that a long list has been passed before it is ticked.
  checkboxCard: { marginTop: 'auto', paddingVertical: 0 },
});
