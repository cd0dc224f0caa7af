import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Chip, ChipRow} from '../../components/forms/Chip';
import type {Glyph} from '../../components/basics/Icon';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';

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
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ChipRow label={title}>
            {options.map(({value, ...option}) => (
              <Chip
                key={value}
                {...option}
                icon={chosen.includes(value) ? 'check' : undefined}
                selected={chosen.includes(value)}
                onPress={() =>
                  onChange(
                    chosen.includes(value)
                      ? chosen.filter(each => each !== value)
                      : [...chosen, value],
                  )
                }
              />
            ))}
          </ChipRow>
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
