import {Labelled} from '../../components/forms/Labelled';
import {Segmented} from '../../components/forms/Segmented';
import {Stepper} from '../../components/forms/Stepper';
import {PrayerStrip} from '../../components/prayer/PrayerStrip';
import {anchoredStart} from '../../domain/schedule/anchors';
import {useTranslation} from '../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../model/basics';
import {TASK_LIMITS, type AnchorPoint} from '../../model/task';
import type {PracticeRoutine} from '../../model/worship';
import {useMomentName} from '../../queries/practices';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectAlmanac, selectToday} from '../../store/selectors';

interface TimingFieldsProps {
  routine: PracticeRoutine;
  invalidOffset: string | null;
  onInvalidOffset(text: string | null): void;
  onChange(changed: Partial<PracticeRoutine>): void;
}

const pointsOf = (prayer: Prayer): AnchorPoint[] => [
  'adhan',
  'iqama',
  ...(prayer === 'fajr' ? (['sunrise'] as const) : []),
  ...(prayer === 'isha' ? (['lastThird'] as const) : []),
];

/** The prayer, its moment, and how long before or after it a practice is. */
export function TimingFields({
  routine,
  invalidOffset,
  onInvalidOffset,
  onChange,
}: TimingFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const momentName = useMomentName();
  const today = useAppSelector(selectToday);
  const day = useAppSelector(selectAlmanac)?.(today);
  const {anchorPrayer, anchorMode, anchorPoint} = routine;
  const label = t('practiceForm.prayer');
  const choosePrayer = (prayer: Prayer) =>
    onChange({
      anchorPrayer: prayer,
      anchorPoint: pointsOf(prayer).includes(anchorPoint)
        ? anchorPoint
        : 'adhan',
    });
  const start = day && format.time(anchoredStart(day, routine));

  return (
    <>
      <Labelled label={label}>
        {day ? (
          <PrayerStrip
            day={day}
            outlined={anchorPrayer}
            choiceLabel={label}
            onPress={choosePrayer}
          />
        ) : (
          <Segmented
            label={label}
            options={PRAYERS.map(value => ({
              value,
              label: t(`prayer.${value}`),
            }))}
            value={anchorPrayer}
            onChange={choosePrayer}
          />
        )}
      </Labelled>
      <Segmented
        label={t('practiceForm.mode')}
        options={(['before', 'offset'] as const).map(value => ({
          value,
          label: t(`practiceForm.modes.${value}`),
        }))}
        value={anchorMode}
        onChange={mode => onChange({anchorMode: mode})}
      />
      <Segmented
        label={t('practiceForm.point')}
        options={pointsOf(anchorPrayer).map(value => ({
          value,
          label: t(`practiceForm.points.${value}`),
        }))}
        value={anchorPoint}
        onChange={point => onChange({anchorPoint: point})}
      />
      <Labelled hint={start ? t('practiceForm.startsAt', {time: start}) : ''}>
        <Stepper
          label={t(`practiceForm.minutes.${anchorMode}`, {
            moment: momentName(routine),
          })}
          value={routine.offsetMin}
          min={0}
          max={TASK_LIMITS.offsetMin}
          step={5}
          display={format.duration}
          invalidText={invalidOffset}
          onInvalid={onInvalidOffset}
          onChange={offsetMin => onChange({offsetMin})}
        />
      </Labelled>
    </>
  );
}
