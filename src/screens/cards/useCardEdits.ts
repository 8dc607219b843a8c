import { useState } from 'react';
import type { CardEdits } from '../../services/cards/cardInput';

/** The unsaved edits of a card form. */
export function useCardEdits() {
  const [edits, setEdits] = useState<CardEdits>({});
  return {
    edits,
    hasEdits: Object.keys(edits).length > 0,
    addEdits: (newEdits: CardEdits) =>
      setEdits(previousEdits => ({ ...previousEdits, ...newEdits })),
  };
}
