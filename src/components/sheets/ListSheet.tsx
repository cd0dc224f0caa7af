import {space} from '../../theme';
import {OptionRow, type OptionRowProps} from '../forms/OptionRow';
import {List} from '../lists/List';
import {Sheet} from './Sheet';

interface ListSheetProps<T> {
  title: string;
  items: readonly T[];
  optionOf(item: T): Omit<OptionRowProps, 'onPress'>;
  onChoose(item: T): void;
  onClose(): void;
}

/** A choice among the user's own rows, of which there may be any number. */
export function ListSheet<T extends {id: string}>({
  items,
  optionOf,
  onChoose,
  ...sheet
}: ListSheetProps<T>) {
  return (
    <Sheet {...sheet} scrolls={false}>
      <List
        fit
        items={items}
        keyOf={item => item.id}
        rowHeight={52}
        gap={space.sm}
        renderItem={item => (
          <OptionRow
            {...optionOf(item)}
            onPress={() => {
              sheet.onClose();
              onChoose(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
