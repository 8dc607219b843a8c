import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckboxRow,
  EmptyState,
  FooterHint,
  InlineError,
  ListCard,
  PageTitle,
  Screen,
  ScreenHeader,
  useShowToast,
} from '../../components';
import { describeError } from '../../services/api/describeError';
import {
  useCreateNotices,
  useNoticesQuery,
} from '../../services/notices/noticeHooks';
import { createRecordId } from '../../utils/ids';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';

export const StarterRulesScreen = withManagedSite(StarterRules);

function StarterRules({
  site,
  navigation,
}: ManagedSiteScreenProps<'StarterRules'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createNotices = useCreateNotices(site.id);
  const { rules, setRuleSelected } = useStarterRules(site.id);
  const selectedRules = rules.filter(rule => rule.isSelected);
  const count = selectedRules.length;

  function addRules() {
    const requests = selectedRules.map(({ id, text }) => ({
      id,
      text,
      pinned: false,
    }));
    createNotices.mutate(requests, {
      onSuccess() {
        showToast(t('notices.starter.added', { count }));
        navigation.goBack();
      },
    });
  }

  const header = <ScreenHeader backKind="close" title={site.name} />;
  if (rules.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ListChecks}
          title={t('notices.starter.emptyTitle')}
          message={t('notices.starter.emptyMessage')}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <InlineError message={describeError(createNotices.error)} />
      {count === 0 && <FooterHint text={t('notices.starter.noSelection')} />}
      <Button
        label={t('notices.starter.submit', { count })}
        isDisabled={count === 0}
        isLoading={createNotices.isPending}
        onPress={addRules}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PageTitle
        title={t('notices.starter.title')}
        description={t('notices.starter.subtitle')}
      />
      <ListCard>
        {rules.map(({ id, text, isSelected }) => (
          <CheckboxRow
            key={id}
            label={text}
            isChecked={isSelected}
            onChange={isChecked => setRuleSelected(id, isChecked)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

/** The common rules that the site lacks. Each keeps its id, so that a retry is a replay. */
function useStarterRules(siteId: string) {
  const { t } = useTranslation();
  const notices = useNoticesQuery(siteId).data ?? [];
  const [rules, setRules] = useState(() =>
    t('notices.starter.rules', { returnObjects: true })
      .filter(text => !notices.some(notice => notice.text === text))
      .map(text => ({ id: createRecordId(), text, isSelected: false })),
  );
  function setRuleSelected(id: string, isSelected: boolean) {
    setRules(
      rules.map(rule => (rule.id === id ? { ...rule, isSelected } : rule)),
    );
  }
  return { rules, setRuleSelected };
}
