import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Segmented} from '../../../components/forms/Segmented';
import {Stepper} from '../../../components/forms/Stepper';
import {repeatOn, sameRepeat} from '../../../domain/series/pattern';
import {
  keepingPace,
  monthlyRepeats,
} from '../../../domain/series/repeatChoices';
import {describeDayOfMonth} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {DAILY, MAX_INTERVAL, type Repeat} from '../../../model/repeat';
import {useFormat} from '../../../queries/useStore';

interface RepeatPaceProps {
  repeat: Repeat | null;
  date: IsoDate;
  onChange(repeat: Repeat): void;
}

const UNITS = ['day', 'week', 'month', 'year'] as const;

/** Every how many days, weeks, months or years, and on which day of a month. */
export function RepeatPace({repeat, date, onChange}: RepeatPaceProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const unit = repeat?.unit === 'monthByWeekday' ? 'month' : repeat?.unit;
  return (
    <>
      <Stepper
        label={t('repeat.interval')}
        value={repeat?.interval ?? 1}
        min={1}
        max={MAX_INTERVAL}
        display={count => t(`repeat.span.${unit ?? 'day'}`, {count})}
        onChange={interval => onChange({...(repeat ?? DAILY), interval})}
      />
      <Segmented<(typeof UNITS)[number] | 'none'>
        label={t('repeat.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`repeat.units.${value}`),
        }))}
        value={unit ?? 'none'}
        onChange={chosen =>
          chosen !== unit &&
          chosen !== 'none' &&
          onChange(keepingPace(repeat, repeatOn(chosen, date)))
        }
      />
      {repeat && unit === 'month' && (
        <ChipRow label={t('repeat.dayOfMonth')}>
          {monthlyRepeats(repeat, date).map(way => {
            const label = describeDayOfMonth(way, format);
            return (
              <Chip
                key={label}
                label={label}
                selected={sameRepeat(way, repeat)}
                onPress={() => onChange(way)}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}
