import { useMutation } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Column,
  Icon,
  InlineError,
  Typography,
} from '../../components';
import { useDevice, type Camera } from '../../device';
import type { ImageSource } from '../../services/media/useImageUri';
import { createRecordId } from '../../utils/ids';
import { CardPhoto, CardPhotoFrame } from './CardPhoto';

interface CardPhotoFieldProps {
  photo: ImageSource | undefined;
  /** Where a new photo is written. */
  directory: string;
  onChange(photoPath: string): void;
}

export function CardPhotoField({
  photo,
  directory,
  onChange,
}: CardPhotoFieldProps) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const capture = useMutation({
    async mutationFn(method: keyof Camera) {
      const path = `${directory}/${createRecordId()}.jpg`;
      const result = await camera[method](path);
      if (result === 'saved') {
        onChange(path);
      }
      return result;
    },
  });
  const isDenied = capture.data === 'permission_denied';

  return (
    <Card>
      {photo && <CardPhoto source={photo} />}
      {!photo && !isDenied && <PhotoPlaceholder />}
      {isDenied && <PermissionBanner method={capture.variables} />}
      <InlineError message={capture.error && t('cards.photo.unreadable')} />
      <ButtonRow>
        <Button
          size="medium"
          variant={photo || isDenied ? 'secondary' : 'primary'}
          icon={CameraIcon}
          label={t(photo ? 'cards.photo.retake' : 'cards.photo.take')}
          isLoading={capture.isPending && capture.variables === 'takePhoto'}
          onPress={() => capture.mutate('takePhoto')}
        />
        <Button
          size="medium"
          variant="secondary"
          label={t('cards.photo.choose')}
          isLoading={capture.isPending && capture.variables === 'choosePhoto'}
          onPress={() => capture.mutate('choosePhoto')}
        />
      </ButtonRow>
    </Card>
  );
}

function PhotoPlaceholder() {
  const { t } = useTranslation();
  return (
    <CardPhotoFrame size="full">
      <Icon icon={IdCard} size={48} color="textSecondary" />
      <Typography
        variant="secondary"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {t('cards.photo.instruction')}
      </Typography>
    </CardPhotoFrame>
  );
}

function PermissionBanner({ method }: { method: keyof Camera }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={t(`cards.photo.denied.${method}.title`)}
    >
      <Column gap="md">
        <Typography variant="secondary" color="warning">
          {t(`cards.photo.denied.${method}.message`)}
        </Typography>
        <Button
          size="medium"
          label={t('cards.photo.openSettings')}
          onPress={links.openAppSettings}
        />
      </Column>
    </Banner>
  );
}
