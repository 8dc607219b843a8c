import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { Button, InlineError } from '../../../components';
import type { PickedFile } from '../../../device';
import { usePickFiles } from '../../../services/documents/uploads/uploadHooks';

interface PickFilesButtonProps {
  label: string;
  allowsMultiple?: boolean;
  /** Not called when the picker is cancelled. */
  onPick(files: [PickedFile, ...PickedFile[]]): void;
}

export function PickFilesButton({
  label,
  allowsMultiple = false,
  onPick,
}: PickFilesButtonProps) {
  const { t } = useTranslation();
  const pickFiles = usePickFiles({ allowsMultiple });
  return (
    <>
      <InlineError
        message={pickFiles.error && t('documents.upload.readFailed')}
      />
      <Button
        icon={Upload}
        label={label}
        isLoading={pickFiles.isPending}
        onPress={() =>
          pickFiles.mutate(undefined, {
            onSuccess: ([firstFile, ...otherFiles]) =>
              firstFile && onPick([firstFile, ...otherFiles]),
          })
        }
      />
    </>
  );
}
