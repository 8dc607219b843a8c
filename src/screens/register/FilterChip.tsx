import X from 'lucide-react-native/icons/x';
import { Chip } from '../../components';

/** An applied filter, which a press removes. */
export function FilterChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove(): void;
}) {
  return (
    <Chip
      role="checkbox"
      isSelected
      icon={X}
      label={label}
      onPress={onRemove}
    />
  );
}
