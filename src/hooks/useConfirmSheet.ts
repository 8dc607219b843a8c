import { useRef } from 'react';
import { useDisclosure } from './useDisclosure';

export type ConfirmSheetState = ReturnType<
  typeof useConfirmSheet
>['sheetProps'];

/** State for a `ConfirmSheet`. `onConfirmed` runs once it has closed, so it can unmount the sheet or open another. */
export function useConfirmSheet(onConfirmed: () => void) {
  const { isOpen, open, close } = useDisclosure();
  const isConfirmedRef = useRef(false);
  return {
    open,
    sheetProps: {
      isOpen,
      onClose: close,
      onConfirm() {
        isConfirmedRef.current = true;
        close();
      },
      onClosed() {
        if (isConfirmedRef.current) {
          isConfirmedRef.current = false;
          onConfirmed();
        }
      },
    },
  };
}
