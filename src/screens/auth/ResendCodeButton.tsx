import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError, LinkButton, useShowToast } from '../../components';
import { useDevice } from '../../device';
import { useNow } from '../../hooks/useNow';
import { describeError } from '../../services/api/describeError';
import { useSendCode } from '../../services/auth/loginHooks';
import { SECOND_MS } from '../../utils/time';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  contact,
  onSent,
}: {
  contact: string;
  onSent(): void;
}) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const showToast = useShowToast();
  const sendCode = useSendCode();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.trunc((now - sentAt) / SECOND_MS);

  function resendCode() {
    sendCode.mutate(contact, {
      onSuccess() {
        setSentAt(clock.now());
        showToast(t('auth.code.resent'));
        onSent();
      },
    });
  }

  return (
    <>
      <LinkButton
        label={
          remainingSeconds > 0
            ? t('auth.code.resendIn', { seconds: remainingSeconds })
            : t('auth.code.resend')
        }
        isDisabled={remainingSeconds > 0 || sendCode.isPending}
        onPress={resendCode}
      />
      <InlineError message={describeError(sendCode.error)} />
    </>
  );
}
