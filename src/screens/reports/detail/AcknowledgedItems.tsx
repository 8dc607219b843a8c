import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
  Typography,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useStackNavigation } from '../../../navigation/routes';
import type { InductionEvidence } from '../../../services/reports/reportQueries';
import type { Site } from '../../../services/sites/siteQueries';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { NoticeList } from '../../notices/NoticeList';

interface AcknowledgedItemsProps {
  site: Site;
  evidence: InductionEvidence;
}

/** The notices and the document versions that the worker was shown. */
export function AcknowledgedItems({ site, evidence }: AcknowledgedItemsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { notices, documents } = evidence;
  if (notices.length === 0 && documents.length === 0) {
    return (
      <Card>
        <Typography variant="secondary" color="textSecondary">
          {t('reports.detail.nothingShown')}
        </Typography>
      </Card>
    );
  }
  return (
    <ListCard>
      {notices.length > 0 && <NoticesRow site={site} evidence={evidence} />}
      {documents.map(({ id, title, versionId, versionNumber, isOpened }) => (
        <ListRow
          key={id}
          leading={
            isOpened ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile icon={Minus} />
            )
          }
          title={title}
          subtitle={joinDetails(
            t('reports.detail.version', { version: versionNumber }),
            t(isOpened ? 'reports.detail.opened' : 'reports.detail.notOpened'),
          )}
          onPress={() =>
            navigation.navigate('DocumentViewer', {
              siteId: site.id,
              documentId: id,
              versionId,
              titleInRevision: title,
            })
          }
        />
      ))}
    </ListCard>
  );
}

function NoticesRow({ site, evidence }: AcknowledgedItemsProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const time = formatDateTime(evidence.rulesAcknowledgedAt, site.timeZone);
  return (
    <>
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={t('reports.detail.noticeCount', {
          count: evidence.notices.length,
        })}
        subtitle={t('reports.detail.ticked', { time })}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('reports.detail.noticesTitle')}
        subtitle={t('reports.detail.noticesSubtitle', { time })}
      >
        <NoticeList notices={evidence.notices} />
      </Sheet>
    </>
  );
}
