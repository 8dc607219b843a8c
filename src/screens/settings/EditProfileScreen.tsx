import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  Screen,
  ScreenHeader,
  Typography,
} from '../../components';
import { ProfileFields } from '../auth/ProfileFields';
import { useProfileForm } from '../auth/useProfileForm';
import { DiscardEditsGuard } from '../common/DiscardEditsGuard';
import { useLeaveWhenSaved } from '../common/useLeaveWhenSaved';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { form, isSaving, isSaved, submit } = useProfileForm();
  useLeaveWhenSaved(isSaved, t('settings.profileSaved'));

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
