import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  InlineError,
  Screen,
  useShowToast,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/api/describeError';
import { useSaveCard } from '../../services/cards/cardHooks';
import { findCardError, resolveCard } from '../../services/cards/cardInput';
import type { LicenceType } from '../../services/cards/cardTypes';
import type { SavedCard } from '../../services/cards/savedCards';
import { useSession } from '../../services/session/SessionContext';
import { CardFields } from './CardFields';
import { CardFormExit } from './CardFormExit';
import { useCardEdits } from './useCardEdits';

interface SaveCardFormProps {
  header: ReactNode;
  licenceType: LicenceType;
  /** The card that is being replaced. */
  savedCard?: SavedCard;
  /** Why `licenceType` cannot be saved. */
  licenceTypeError?: string;
  isLicenceTypeEdited?: boolean;
  isDeleted?: boolean;
}

/** A screen that saves a card to the account. `children` is shown above the card's fields. */
export function SaveCardForm({
  header,
  licenceType,
  savedCard,
  licenceTypeError,
  isLicenceTypeEdited = false,
  isDeleted = false,
  children,
}: PropsWithChildren<SaveCardFormProps>) {
  const { t } = useTranslation();
  const { device, directories } = useSession();
  const showToast = useShowToast();
  const saveCard = useSaveCard();
  const { edits, hasEdits, addEdits } = useCardEdits();
  const card = resolveCard(licenceType, savedCard ? [savedCard] : [], edits);
  const offlineHint = useIsOnline() ? undefined : t('cards.editor.needsSignal');
  const disabledReason = licenceTypeError ?? findCardError(card);
  const hint = offlineHint ?? disabledReason;

  const footer = (
    <>
      <InlineError message={describeError(saveCard.error)} />
      {hint && !saveCard.error ? <FooterHint text={hint} /> : null}
      <Button
        label={t('common.save')}
        isDisabled={disabledReason !== undefined}
        isLoading={saveCard.isPending}
        onPress={() =>
          saveCard.mutate(card, {
            onSuccess: () => showToast(t('cards.editor.saved')),
          })
        }
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <CardFields
        card={card}
        timeZone={device.locale.getTimeZone()}
        photoDirectory={directories.temporary}
        onEdit={addEdits}
      />
      <CardFormExit
        hasEdits={hasEdits || isLicenceTypeEdited}
        isFinished={saveCard.isSuccess || isDeleted}
      />
    </Screen>
  );
}
