import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';

/** Asks before the screen is left, by any means, while `hasUnsavedEdits` is true. */
export function DiscardEditsGuard({
  hasUnsavedEdits,
}: {
  hasUnsavedEdits: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('common.discardEdits.title')}
      message={t('common.discardEdits.message')}
      confirmLabel={t('common.discardEdits.confirm')}
      cancelLabel={t('common.discardEdits.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        confirmedAction.current = blockedAction;
        setBlockedAction(null);
      }}
      onClosed={() =>
        confirmedAction.current && navigation.dispatch(confirmedAction.current)
      }
    />
  );
}
