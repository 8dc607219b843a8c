import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  IconButton,
  ScreenHeader,
  Typography,
  useShowToast,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ScreenProps } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { useDeleteCard, useSavedCards } from '../../services/cards/cardHooks';
import { findCardOfType, getCardTitle } from '../../services/cards/cardTypes';
import { SaveCardForm } from './SaveCardForm';

export function CardEditorScreen({ route }: ScreenProps<'CardEditor'>) {
  const { t } = useTranslation();
  const { licenceType } = route.params;
  const savedCard = findCardOfType(useSavedCards(), licenceType);
  const showToast = useShowToast();
  const deleteSheet = useDisclosure();
  const deleteCard = useDeleteCard();
  const [isDeleted, setIsDeleted] = useState(false);
  const cardId = savedCard?.id;

  function handleDeleted() {
    deleteSheet.close();
    showToast(t('cards.delete.done'));
  }

  const deleteButton = cardId ? (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('cards.delete.action')}
      onPress={deleteSheet.open}
    />
  ) : null;
  return (
    <SaveCardForm
      header={
        <ScreenHeader title={getCardTitle(licenceType)} action={deleteButton} />
      }
      licenceType={licenceType}
      savedCard={savedCard}
      isDeleted={isDeleted}
    >
      {savedCard && (
        <Typography color="textSecondary">
          {t('cards.editor.renewHint')}
        </Typography>
      )}
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        isDestructive
        title={t('cards.delete.title')}
        message={t('cards.delete.message')}
        confirmLabel={t('common.delete')}
        isLoading={deleteCard.isPending}
        error={describeError(deleteCard.error)}
        onConfirm={() =>
          cardId && deleteCard.mutate(cardId, { onSuccess: handleDeleted })
        }
        onClose={deleteSheet.close}
        onClosed={() => setIsDeleted(deleteCard.isSuccess)}
      />
    </SaveCardForm>
  );
}
