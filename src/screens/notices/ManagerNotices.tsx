import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FooterHint,
  InlineError,
  Screen,
  ScreenHeader,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { hasErrorCode } from '../../services/api/errors';
import { limits } from '../../services/api/limits.generated';
import {
  useNoticesQuery,
  useReorderNotices,
} from '../../services/notices/noticeHooks';
import type { Site } from '../../services/sites/siteQueries';
import { QueryContent } from '../common/QueryContent';
import { ReorderableNotices } from './ReorderableNotices';

export function ManagerNotices({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const siteId = site.id;
  const query = useNoticesQuery(siteId);
  const reorder = useReorderNotices(siteId);
  const isFull = (query.data?.length ?? 0) >= limits.noticesPerSite;
  const reorderError = hasErrorCode(reorder.error, 'edit_conflict')
    ? t('notices.reorder.conflict')
    : describeError(reorder.error);

  const starterButton = (
    <Button
      variant="secondary"
      size="medium"
      icon={ListChecks}
      label={t('notices.starter.open')}
      isDisabled={isFull}
      onPress={() => navigation.navigate('StarterRules', { siteId })}
    />
  );
  const footer = (
    <>
      <InlineError message={reorderError} />
      {isFull && (
        <FooterHint
          text={t('notices.limitReached', { limit: limits.noticesPerSite })}
        />
      )}
      <Button
        icon={Plus}
        label={t('notices.add')}
        isDisabled={isFull}
        onPress={() => navigation.navigate('NoticeEditor', { siteId })}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('notices.title')} subtitle={site.name} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        errorTitle={t('notices.loadFailed')}
        timeZone={site.timeZone}
      >
        {notices =>
          notices.length > 0 ? (
            <>
              <ReorderableNotices
                notices={reorder.isPending ? reorder.variables.next : notices}
                isDisabled={reorder.isPending}
                onReorder={next => reorder.mutate({ previous: notices, next })}
                onEdit={noticeId =>
                  navigation.navigate('NoticeEditor', { siteId, noticeId })
                }
              />
              {starterButton}
            </>
          ) : (
            <EmptyState
              icon={Megaphone}
              tone="warning"
              title={t('notices.emptyTitle')}
              message={t('notices.managerEmptyMessage')}
            >
              {starterButton}
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
