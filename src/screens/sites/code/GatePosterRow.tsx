import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile, InlineError, ListRow } from '../../../components';
import { describeError } from '../../../services/api/describeError';
import { useShareDownload } from '../../../services/media/useShareDownload';
import type { Site } from '../../../services/sites/siteQueries';
import { useColors } from '../../../themes';

export function GatePosterRow({
  site,
  onShared,
}: {
  site: Site;
  onShared(): void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate, isPending, error } = useShareDownload(
    '/sites/{siteId}/poster',
  );

  function sharePoster() {
    mutate(
      {
        parameters: { path: { siteId: site.id } },
        fileName: t('sites.code.posterFileName', { name: site.name }),
      },
      { onSuccess: onShared },
    );
  }

  return (
    <ListRow
      title={t('sites.code.poster')}
      subtitle={t(
        isPending ? 'sites.code.posterPending' : 'sites.code.posterHint',
      )}
      leading={<IconTile icon={Printer} />}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.text} />
      }
      onPress={isPending ? undefined : sharePoster}
    >
      {error && <InlineError message={describeError(error)} />}
    </ListRow>
  );
}
