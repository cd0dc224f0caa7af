import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Chip} from '../../components/forms/Chip';
import type {Glyph} from '../../components/basics/Icon';
import {OptionRow} from '../../components/forms/OptionRow';
import {List} from '../../components/lists/List';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import {space} from '../../theme';

interface FilterChipProps<T> {
  icon: Glyph;
  title: string;
  options: readonly {value: T; label: string; dot?: string}[];
  chosen: readonly T[];
  onChange(chosen: T[]): void;
}

/** Names what is chosen, and opens a sheet to choose any of the options. */
export function FilterChip<T extends string>({
  icon,
  title,
  options,
  chosen,
  onChange,
}: FilterChipProps<T>) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const names = options
    .filter(option => chosen.includes(option.value))
    .map(option => option.label);
  const [first, ...others] = names;
  const label = others.length > 0 ? `${first} +${others.length}` : first;
  return (
    <>
      <Chip
        icon={icon}
        look={chosen.length > 0 ? 'chosen' : 'neutral'}
        label={label ?? title}
        spoken={first ? `${title}: ${names.join(', ')}` : title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          scrolls={false}
          title={title}
          footer={
            <Button label={t('common.done')} onPress={() => setOpen(false)} />
          }
          onClose={() => setOpen(false)}>
          <List
            fit
            items={options.map(option => ({
              ...option,
              selected: chosen.includes(option.value),
            }))}
            keyOf={option => option.value}
            renderItem={({value, ...option}) => (
              <OptionRow
                multiple
                label={option.label}
                icon={option.dot ? 'circle' : undefined}
                iconColor={option.dot}
                chosen={option.selected}
                onPress={() =>
                  onChange(
                    option.selected
                      ? chosen.filter(each => each !== value)
                      : [...chosen, value],
                  )
                }
              />
            )}
            rowHeight={52}
            gap={space.sm}
          />
        </Sheet>
      )}
    </>
  );
}
