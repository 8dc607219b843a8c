import { useRef } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';

/** State for a `ConfirmSheet` whose action unmounts it. `onConfirmed` runs once the sheet has closed. */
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
