import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../modals/Sheet';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { IconTile } from '../Tiles';

interface MoveSheetProps {
  index: number;
  label: string;
  itemCount: number;
  isOpen: boolean;
  onMove(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

/** The alternative to dragging, for a screen reader, a gloved hand or a long list. */
export function MoveSheet({
  index,
  label,
  itemCount,
  isOpen,
  onMove,
  onClose,
}: MoveSheetProps) {
  const { t } = useTranslation();
  const moves = [
    { name: 'top', icon: ArrowUpToLine, toIndex: 0 },
    { name: 'up', icon: ArrowUp, toIndex: Math.max(index - 1, 0) },
    {
      name: 'down',
      icon: ArrowDown,
      toIndex: Math.min(index + 1, itemCount - 1),
    },
    { name: 'bottom', icon: ArrowDownToLine, toIndex: itemCount - 1 },
  ] as const;
  return (
    <Sheet
      title={t('common.reorder.title', { position: index + 1, itemCount })}
      subtitle={label}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ListCard>
        {moves
          .filter(({ toIndex }) => toIndex !== index)
          .map(({ name, icon, toIndex }) => (
            <ListRow
              key={name}
              title={t(`common.reorder.${name}`)}
              leading={<IconTile icon={icon} />}
              hasChevron={false}
              onPress={() => {
                onMove(index, toIndex);
                onClose();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
