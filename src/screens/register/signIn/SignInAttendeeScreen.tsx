import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { attendeeKinds } from '../../../services/register/attendeeSchema';
import { formatTime } from '../../../utils/time';
import { DiscardEditsGuard } from '../../common/DiscardEditsGuard';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { MemberField } from './MemberField';
import { ReasonField } from './ReasonField';
import { useAttendeeForm } from './useAttendeeForm';
import { VisitorFields } from './VisitorFields';

export const SignInAttendeeScreen = withManagedSite(function SignInAttendee({
  site,
}: ManagedSiteScreenProps<'SignInAttendee'>) {
  const { t } = useTranslation();
  const time = formatTime(useNow(), site.timeZone);
  const { form, submit, isSaving, hasUnsavedEdits } = useAttendeeForm(site);
  const kind = form.watch('kind');

  const footer = (
    <>
      <FooterHint text={t(`register.signIn.${kind}Hint`, { time })} />
      <Button
        label={t(`register.signIn.${kind}Submit`)}
        isLoading={isSaving}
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
      <ReasonField presets={site.reasonPresets} control={form.control} />
      <DiscardEditsGuard hasUnsavedEdits={hasUnsavedEdits} />
    </Screen>
  );
});
