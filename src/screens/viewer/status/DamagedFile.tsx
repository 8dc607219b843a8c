import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { removeSavedFiles } from '../../../services/documents/documentFiles';
import { useSession } from '../../../services/session/SessionContext';
import { useViewer, type ActiveTool } from '../ViewerContext';
import { StatusMessage } from './StatusMessage';

export function DamagedFile({ activeTool }: { activeTool: ActiveTool | null }) {
  const { t } = useTranslation();
  const session = useSession();
  const { version, reloadVersion } = useViewer();
  const shownVersions =
    activeTool?.name === 'compare'
      ? [version, activeTool.counterpart]
      : [version];

  async function downloadAgain() {
    await removeSavedFiles(session, file =>
      shownVersions.some(({ mediaId }) => mediaId === file.mediaId),
    );
    reloadVersion();
  }

  return (
    <StatusMessage
      icon={FileX}
      tone="danger"
      title={t('viewer.damaged.title')}
      message={t('viewer.damaged.message')}
    >
      <Button
        variant="secondary"
        size="medium"
        label={t('viewer.damaged.downloadAgain')}
        onPress={downloadAgain}
      />
    </StatusMessage>
  );
}
