import { createContext, type PropsWithChildren } from 'react';
import { MAX_REGULAR_FONT_SCALE } from '../../hooks/useHasLargeText';

export const MaxFontScaleContext = createContext(2);

/** For headers and floating controls, whose text would otherwise be cut off or hide the content. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return (
    <MaxFontScaleContext value={MAX_REGULAR_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
