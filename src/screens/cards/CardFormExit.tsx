import { useEffect } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { DiscardEditsGuard } from '../common/DiscardEditsGuard';

interface CardFormExitProps {
  hasEdits: boolean;
  isFinished: boolean;
}

/** Guards a form's edits until it is finished, and then leaves its screen. */
export function CardFormExit({ hasEdits, isFinished }: CardFormExitProps) {
  const navigation = useStackNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [navigation, isFinished]);
  return <DiscardEditsGuard hasUnsavedEdits={hasEdits && !isFinished} />;
}
