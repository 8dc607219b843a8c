import { createContext, type PropsWithChildren } from 'react';
import { MAX_REGULAR_FONT_SCALE } from '../../hooks/useHasLargeText';

export const MAX_FONT_SCALE = 2;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** For headers and floating controls, whose text would otherwise be cut off or hide the content. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return (
    <MaxFontScaleContext value={MAX_REGULAR_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
