import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CODE_LENGTH,
  CodeInput,
  Column,
  FooterHint,
  InlineError,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../components';
import { describeError } from '../../services/api/describeError';
import type { Schemas } from '../../services/api/types';
import { formatContact } from '../../services/auth/contacts';
import { ResendCodeButton } from './ResendCodeButton';

interface OneTimeCodeFormProps {
  /** The contact to which a code has just been sent. */
  contact: string;
  title?: string;
  submitLabel: string;
  /** A destructive action waits for its button. Any other runs on the sixth digit. */
  isDestructive?: boolean;
  mutation: UseMutationResult<void, Error, Schemas['VerifyCodeRequest']>;
}

export function OneTimeCodeForm({
  contact,
  title,
  submitLabel,
  isDestructive = false,
  mutation,
}: OneTimeCodeFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const isComplete = code.length === CODE_LENGTH;

  function handleChange(newCode: string) {
    setCode(newCode);
    mutation.reset();
    if (newCode.length === CODE_LENGTH && !isDestructive) {
      mutation.mutate({ contact, code: newCode });
    }
  }

  const footer = (
    <>
      {!isComplete && <FooterHint text={t('auth.code.incomplete')} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isDisabled={!isComplete}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({ contact, code })}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <Column gap="xxl">
        <PageTitle
          title={t('auth.code.title')}
          description={t('auth.code.sentTo', {
            contact: formatContact(contact),
          })}
        />
        <CodeInput
          kind="one_time_code"
          accessibilityLabel={t('auth.code.label')}
          value={code}
          hasError={mutation.isError}
          onChange={handleChange}
        />
      </Column>
      <InlineError message={describeError(mutation.error)} />
      <ResendCodeButton contact={contact} onSent={() => handleChange('')} />
    </Screen>
  );
}
