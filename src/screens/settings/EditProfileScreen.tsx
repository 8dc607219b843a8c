import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  Screen,
  ScreenHeader,
  Typography,
  useShowToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileFields } from '../auth/ProfileFields';
import { useProfileForm } from '../auth/useProfileForm';
import { DiscardEditsGuard } from '../common/DiscardEditsGuard';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { form, isSaving, isSaved, submit } = useProfileForm();

  useEffect(() => {
    if (isSaved) {
      showToast(t('settings.profileSaved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, t]);

  const footer = (
    <>
      <InlineError message={form.formState.errors.root?.message} />
      <Button label={t('common.save')} isLoading={isSaving} onPress={submit} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('settings.editProfile')} />}
      footer={footer}
    >
      <ProfileFields form={form} />
      <Typography variant="secondary" color="textSecondary">
        {t('settings.profileHint')}
      </Typography>
      <DiscardEditsGuard hasUnsavedEdits={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
