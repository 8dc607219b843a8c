import { useEffect } from 'react';
import { useShowToast } from '../../components';
import { useStackNavigation } from '../../navigation/routes';

/** An effect rather than a callback, so that `DiscardEditsGuard` has seen `isSaved` first. */
export function useLeaveWhenSaved(isSaved: boolean, toastMessage: string) {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  useEffect(() => {
    if (isSaved) {
      showToast(toastMessage);
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, toastMessage]);
}
