import { useTranslation } from 'react-i18next';
import { Badge, ListRow, TextTile, Typography } from '../../../components';
import { useDevice } from '../../../device';
import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { countCharacters, joinDetails } from '../../../utils/text';
import { formatRelativeDate, toCalendarDate } from '../../../utils/time';
import { useViewer } from '../ViewerContext';

const MAX_TILE_TEXT_LENGTH = 3;

interface VersionRowProps {
  version: DocumentVersion;
  onPress(): void;
}

export function VersionRow({ version, onPress }: VersionRowProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const viewer = useViewer();
  const { timeZone } = viewer.site;
  const isCurrent = version.versionId === viewer.currentVersion.versionId;
  const isViewed = version.versionId === viewer.version.versionId;
  const label = version.revisionLabel ?? String(version.version);
  const fitsTile = countCharacters(label) <= MAX_TILE_TEXT_LENGTH;
  const uploadDate = formatRelativeDate(
    toCalendarDate(version.uploadedAt, timeZone),
    toCalendarDate(clock.now(), timeZone),
  );
  const badge = isCurrent ? (
    <Badge tone="success" label={t('viewer.versions.current')} />
  ) : (
    isViewed && <Badge tone="warning" label={t('viewer.versions.viewing')} />
  );
  return (
    <ListRow
      leading={
        <TextTile
          text={fitsTile ? label : String(version.version)}
          tone={isCurrent ? 'success' : 'neutral'}
        />
      }
      title={formatVersionName(version)}
      subtitle={joinDetails(uploadDate, version.uploaderName)}
      badge={badge}
      hasChevron={!badge}
      onPress={onPress}
    >
      {version.note && (
        <Typography variant="secondary">{version.note}</Typography>
      )}
    </ListRow>
  );
}
