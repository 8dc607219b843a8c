import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  ListCard,
  ListRow,
  Typography,
} from '../../../components';
import type { Schemas } from '../../../services/api/types';

/** What the site has asked for since the induction. Renders nothing when all of it was provided. */
export function OutstandingBanner({
  outstanding,
}: {
  outstanding: Schemas['OutstandingRequirements'];
}) {
  const { t } = useTranslation();
  const { licenceTypes, documents, notices } = outstanding;
  if (licenceTypes.length + documents.length + notices.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('reports.outstanding.title')}
    >
      <Column gap="sm">
        <ListCard>
          {licenceTypes.map(licenceType => (
            <ListRow
              key={licenceType}
              title={licenceType}
              subtitle={t('reports.outstanding.licence')}
            />
          ))}
          {documents.map(({ id, title, versionNumber }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={t('reports.outstanding.document', {
                version: versionNumber,
              })}
            />
          ))}
          {notices.length > 0 && (
            <ListRow
              title={t('reports.outstanding.noticeCount', {
                count: notices.length,
              })}
              subtitle={t('reports.outstanding.notices')}
            />
          )}
        </ListCard>
        <Typography variant="secondary" color="warning">
          {t('reports.outstanding.hint')}
        </Typography>
      </Column>
    </Banner>
  );
}
