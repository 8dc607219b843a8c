import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FooterHint,
  SwipeButton,
  Typography,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { useSignOffSheet } from '../useSignOffSheet';
import type { SignInFormState } from './useSignInForm';

/** The swipe or, while the user is signed in anywhere, what to do about that first. */
export function SignInFooter({
  siteId,
  form,
}: {
  siteId: string;
  form: SignInFormState;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { signOffSheet, openSignOffSheet } = useSignOffSheet();
  const { conflictingAttendance } = form;

  if (conflictingAttendance?.siteId === siteId) {
    return (
      <>
        <FooterHint text={t('attendance.signIn.alreadyHere')} />
        <Button
          label={t('attendance.signIn.openSite')}
          onPress={() => navigation.popTo('SiteDetail', { siteId })}
        />
      </>
    );
  }
  return (
    <>
      {conflictingAttendance ? (
        <>
          <Banner
            tone="warning"
            icon={LogOut}
            message={t('attendance.signIn.openElsewhere', {
              site: conflictingAttendance.siteName,
            })}
          />
          <Button
            label={t('attendance.signIn.signOffFirst')}
            onPress={openSignOffSheet}
          />
        </>
      ) : (
        <SignInSwipe form={form} />
      )}
      {signOffSheet}
    </>
  );
}

function SignInSwipe({ form }: { form: SignInFormState }) {
  const { t } = useTranslation();
  return (
    <>
      <ReasonHint form={form} />
      <SwipeButton
        label={t('attendance.signIn.swipe')}
        tapHint={t('attendance.signIn.swipeHint')}
        accessibilityLabel={t('attendance.signIn.swipeLabel')}
        isDisabled={form.isReasonMissing || form.isReasonTooLong}
        onConfirm={form.submit}
      />
    </>
  );
}

function ReasonHint({ form }: { form: SignInFormState }) {
  const { t } = useTranslation();
  if (form.isReasonMissing) {
    return <FooterHint text={t('attendance.signIn.reasonRequired')} />;
  }
  if (form.isReasonTooLong) {
    return <FooterHint text={t('attendance.signIn.reasonTooLong')} />;
  }
  // The reason is prefilled from the last visit, and its field can be scrolled out of view.
  return (
    <Typography
      variant="secondary"
      color="textSecondary"
      align="center"
      numberOfLines={1}
    >
      {t('attendance.signIn.reasonSummary', { reason: form.reason.text })}
    </Typography>
  );
}
