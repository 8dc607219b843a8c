import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';
import {
  useConfirmSheet,
  type ConfirmSheetState,
} from '../../hooks/useConfirmSheet';

/** Asks before the screen is left, by any means, while `hasUnsavedEdits` is true. */
export function DiscardEditsGuard({
  hasUnsavedEdits,
}: {
  hasUnsavedEdits: boolean;
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const confirmation = useConfirmSheet(
    () => blockedAction && navigation.dispatch(blockedAction),
  );
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    setBlockedAction(data.action);
    confirmation.open();
  });
  return <DiscardEditsSheet {...confirmation.sheetProps} />;
}

export function DiscardEditsSheet(sheetProps: ConfirmSheetState) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('common.discardEdits.title')}
      message={t('common.discardEdits.message')}
      confirmLabel={t('common.discardEdits.confirm')}
      cancelLabel={t('common.discardEdits.cancel')}
    />
  );
}
