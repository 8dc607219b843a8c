import { Children, cloneElement, type ReactElement } from 'react';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Column, Row } from '../layout/Flex';

/** Buttons of equal width, which stack in a compact layout. */
export function ButtonRow({
  children,
}: {
  children: ReactElement<{ fillsRow?: boolean }>[];
}) {
  const isCompact = useIsCompactLayout();
  if (isCompact) {
    return <Column gap="sm">{children}</Column>;
  }
  return (
    <Row gap="sm">
      {Children.map(children, button =>
        cloneElement(button, { fillsRow: true }),
      )}
    </Row>
  );
}
