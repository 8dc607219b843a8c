import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  Typography,
} from '../../../components';
import type { Schemas } from '../../../services/api/types';

/** What the site has asked for since the induction. Renders nothing when all of it was provided. */
export function OutstandingSection({
  outstanding,
}: {
  outstanding: Schemas['OutstandingRequirements'];
}) {
  const { t } = useTranslation();
  const { licenceTypes, documents, notices } = outstanding;
  if (licenceTypes.length + documents.length + notices.length === 0) {
    return null;
  }
  const tile = <IconTile icon={TriangleAlert} tone="warning" />;
  return (
    <>
      <SectionTitle title={t('reports.outstanding.title')} />
      <ListCard>
        {licenceTypes.map(licenceType => (
          <ListRow
            key={licenceType}
            leading={tile}
            title={licenceType}
            subtitle={t('reports.outstanding.licence')}
          />
        ))}
        {documents.map(({ id, title, versionNumber }) => (
          <ListRow
            key={id}
            leading={tile}
            title={title}
            subtitle={t('reports.outstanding.document', {
              version: versionNumber,
            })}
          />
        ))}
        {notices.length > 0 && (
          <ListRow
            leading={tile}
            title={t('reports.outstanding.noticeCount', {
              count: notices.length,
            })}
            subtitle={t('reports.outstanding.notices')}
          />
        )}
      </ListCard>
      <Typography variant="secondary" color="textSecondary">
        {t('reports.outstanding.hint')}
      </Typography>
    </>
  );
}
