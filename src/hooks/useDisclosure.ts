import { useMemo, useState } from 'react';

/** The open state of a sheet or a picker. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(
    () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...actions };
}
