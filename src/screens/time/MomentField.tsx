import {useState, type ReactNode} from 'react';
import {clockAt, dateAt, instantOf} from '../../domain/time/zones';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useFormat} from '../../queries/useStore';
import type {Instant} from '../../model/basics';
import {selectZoneAt} from '../../store/selectors';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {PickerSheet} from '../../components/sheets/PickerSheet';

interface MomentFieldProps {
  label: string;
  value: Instant;
  error?: string | null;
  hint?: string;
  /** The date is worked out from the time, so it is not offered. */
  timeOnly?: boolean;
  onChange(value: Instant, part: 'date' | 'time'): void;
  /** Further chips. */
  children?: ReactNode;
}

const PARTS = ['date', 'time'] as const;
const GLYPHS = {date: 'calendar', time: 'clock-outline'} as const;

/** A calendar date and a time, on the clocks of where the user then was. */
export function MomentField({
  label,
  value,
  error,
  hint,
  timeOnly,
  onChange,
  children,
}: MomentFieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const timeZone = useAppSelector(selectZoneAt)(value);
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const parts = {date: dateAt(value, timeZone), time: clockAt(value, timeZone)};
  const texts = {date: format.date(parts.date), time: format.clock(parts.time)};

  function pick(part: 'date' | 'time', picked: string) {
    // An unchanged value keeps its seconds, and its side of a clock change.
    if (picked !== parts[part]) {
      const next = {...parts, [part]: picked};
      onChange(instantOf(next.date, next.time, timeZone), part);
    }
  }

  return (
    <Labelled label={label} error={error} hint={hint}>
      <ChipRow>
        {PARTS.slice(timeOnly ? 1 : 0).map(part => (
          <Chip
            key={part}
            icon={GLYPHS[part]}
            label={texts[part]}
            spoken={`${t(`time.part.${part}`, {label})}: ${texts[part]}`}
            onPress={() => setPicking(part)}
          />
        ))}
        {children}
      </ChipRow>
      {picking && (
        <PickerSheet
          mode={picking}
          title={t(`time.part.${picking}`, {label})}
          value={parts[picking]}
          onPick={picked => pick(picking, picked)}
          onClose={() => setPicking(null)}
        />
      )}
    </Labelled>
  );
}
