import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../../components';
import { acknowledgeNotices } from '../../../services/induction/acknowledgements';
import { useRequirementsQuery } from '../../../services/induction/useRequirementsQuery';
import { useSession } from '../../../services/session/SessionContext';
import { QueryContent } from '../../common/QueryContent';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { NoticeList } from '../../notices/NoticeList';

export const ChangedNoticesScreen = withSite(ChangedNotices);

function ChangedNotices({
  site,
  navigation,
}: SiteScreenProps<'ChangedNotices'>) {
  const { t } = useTranslation();
  const session = useSession();
  const query = useRequirementsQuery(site.id);
  const requirements = query.data;

  const footer = requirements && requirements.notices.length > 0 && (
    <Button
      label={t('induction.rules.acknowledge')}
      onPress={() => {
        acknowledgeNotices(session, site, requirements.revisionNumber);
        navigation.goBack();
      }}
    />
  );
  return (
    <Screen header={<ScreenHeader title={site.name} />} footer={footer}>
      <PageTitle title={t('induction.updates.noticesTitle')} />
      <QueryContent
        query={query}
        errorTitle={t('induction.updates.noticesLoadFailed')}
        timeZone={site.timeZone}
      >
        {({ notices }) =>
          notices.length > 0 ? (
            <NoticeList notices={notices} />
          ) : (
            <EmptyState icon={Check} title={t('induction.updates.upToDate')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
