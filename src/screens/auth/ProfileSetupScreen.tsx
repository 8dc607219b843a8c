import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../components';
import { useConfirmSheet } from '../../hooks/useConfirmSheet';
import { verificationOfferKey } from '../../services/profile/contactVerification';
import { useSession } from '../../services/session/SessionContext';
import { DiscardEditsSheet } from '../common/DiscardEditsGuard';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { cacheStore, logOut } = useSession();
  const { form, isSaving, submit } = useProfileForm();
  const discardSheet = useConfirmSheet(logOut);
  const goBack = form.formState.isDirty ? discardSheet.open : logOut;

  function saveProfile() {
    cacheStore.set(verificationOfferKey, true);
    submit();
  }

  const footer = (
    <>
      <InlineError message={form.formState.errors.root?.message} />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={saveProfile}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader onBack={goBack} />} footer={footer}>
      <PageTitle
        title={t('auth.profile.title')}
        description={t('auth.profile.description')}
      />
      <ProfileFields form={form} />
      <DiscardEditsSheet {...discardSheet.sheetProps} />
    </Screen>
  );
}
