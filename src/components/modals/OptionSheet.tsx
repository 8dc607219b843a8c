import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { matchesSearch } from '../../utils/text';
import { Touchable } from '../buttons/Touchable';
import { NoMatches } from '../feedback/NoMatches';
import { Icon } from '../graphics/Icon';
import { SearchField } from '../inputs/SearchField';
import { VirtualList } from '../lists/CardList';
import { Divider, ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  /** Adds a search field with this placeholder. Pass it for a list that can be long. */
  searchLabel?: string;
}

/** Chooses one of `options`, then closes. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  searchLabel,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');

  function renderOption({ value, label, description }: Option<Value>) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onSelect(value);
          sheetProps.onClose();
        }}
      >
        <ListRow
          title={label}
          subtitle={description}
          trailing={isSelected && <Icon icon={Check} color="success" />}
        />
      </Touchable>
    );
  }

  if (!searchLabel) {
    return (
      <Sheet {...sheetProps}>
        <ListCard>{options.map(renderOption)}</ListCard>
      </Sheet>
    );
  }
  const matchingOptions = query
    ? options.filter(option =>
        matchesSearch(query, option.label, option.description ?? ''),
      )
    : options;
  return (
    <Sheet {...sheetProps} isScrollable={false} onClosed={() => setQuery('')}>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <VirtualList
        data={matchingOptions}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatches query={query} />}
      />
    </Sheet>
  );
}
