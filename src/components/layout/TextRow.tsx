import type { PropsWithChildren, ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Column, Row } from './Flex';

interface TextRowProps {
  leading?: ReactNode;
  /** Moves below the text when the system's text size is large. */
  trailing?: ReactNode;
}

export function TextRow({
  leading,
  trailing,
  children,
}: PropsWithChildren<TextRowProps>) {
  const isStacked = useHasLargeText() && Boolean(trailing);
  return (
    <Column gap="sm">
      <Row gap="md">
        {leading}
        <Column fills>{children}</Column>
        {!isStacked && trailing}
      </Row>
      {isStacked && <Row>{trailing}</Row>}
    </Column>
  );
}
