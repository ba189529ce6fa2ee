import { useCallback, useState } from 'react';

/** Holds the visibility of a sheet: `<Sheet visible={sheet.isOpen} onClose={sheet.close} />`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}
