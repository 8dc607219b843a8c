import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  FormTextField,
  InlineError,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useShowToast,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { limits } from '../../../services/api/limits.generated';
import { attendeeKinds } from '../../../services/register/attendeeSchema';
import { formatTime } from '../../../utils/time';
import { DiscardEditsGuard } from '../../common/DiscardEditsGuard';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { MemberField } from './MemberField';
import { useAttendeeForm } from './useAttendeeForm';
import { VisitorFields } from './VisitorFields';

export const SignInAttendeeScreen = withSite(function SignInAttendee({
  site,
  navigation,
}: SiteScreenProps<'SignInAttendee'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const time = formatTime(useNow(), site.timeZone);
  const { form, signIn, submit } = useAttendeeForm(site.id);
  const kind = form.watch('kind');
  const signedInName = signIn.data?.fullName;

  // The screen can be left only after the guard below has rendered as inactive.
  useEffect(() => {
    if (signedInName) {
      showToast(t('register.signIn.done', { name: signedInName }));
      navigation.goBack();
    }
  }, [signedInName, navigation, showToast, t]);

  const footer = (
    <>
      <InlineError message={form.formState.errors.root?.message} />
      <FooterHint text={t(`register.signIn.${kind}Hint`, { time })} />
      <Button
        label={t(`register.signIn.${kind}Submit`)}
        isLoading={signIn.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('register.signIn.title')} subtitle={site.name} />
      }
      footer={footer}
    >
      <SegmentedControl
        options={attendeeKinds.map(value => ({
          value,
          label: t(`register.signIn.${value}`),
        }))}
        value={kind}
        onChange={newKind => form.setValue('kind', newKind)}
      />
      {kind === 'visitor' ? (
        <VisitorFields form={form} />
      ) : (
        <MemberField siteId={site.id} control={form.control} />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('register.signIn.reason')}
        characterLimit={limits.reasonLength}
      />
      <DiscardEditsGuard
        hasUnsavedEdits={form.formState.isDirty && !signedInName}
      />
    </Screen>
  );
});
