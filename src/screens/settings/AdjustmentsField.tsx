import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {Stepper} from '../../components/forms/Stepper';
import {createAlmanac} from '../../domain/prayer/prayerDay';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {PRAYERS, perPrayer, type PerPrayer} from '../../model/basics';
import {MAX_ADJUSTMENT_MIN, type TimesBasis} from '../../model/settings';
import {selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {signed} from './signed';

interface AdjustmentsFieldProps {
  basis: TimesBasis;
}

export function AdjustmentsField({basis}: AdjustmentsFieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [open, setOpen] = useState(false);
  const calculated = createAlmanac(basis)(today);
  const inMinutes = (value: number) =>
    t('unit.minutes', {minutes: signed(value)});
  const summary = PRAYERS.filter(prayer => basis.adjustments[prayer] !== 0)
    .map(
      prayer =>
        `${t(`prayer.${prayer}`)} ${inMinutes(basis.adjustments[prayer])}`,
    )
    .join(' · ');
  const adjust = (change: Partial<PerPrayer<number>>) =>
    dispatch(updateSettings({adjustments: {...basis.adjustments, ...change}}));

  return (
    <>
      <ListRow
        icon="tune-variant"
        title={t('settings.adjustments')}
        detail={summary || t('settings.noAdjustments')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('settings.adjustments')} onClose={() => setOpen(false)}>
          <AppText variant="small" tone="muted">
            {t('settings.adjustmentsHint')}
          </AppText>
          {PRAYERS.map(prayer => (
            <Stepper
              key={prayer}
              label={t(`prayer.${prayer}`)}
              value={basis.adjustments[prayer]}
              min={-MAX_ADJUSTMENT_MIN}
              max={MAX_ADJUSTMENT_MIN}
              display={value =>
                `${inMinutes(value)} · ${format.time(calculated.windows[prayer].adhan)}`
              }
              onChange={value => adjust({[prayer]: value})}
            />
          ))}
          <Button
            look="plain"
            label={t('settings.resetAdjustments')}
            disabled={!summary}
            onPress={() => adjust(perPrayer(() => 0))}
          />
        </Sheet>
      )}
    </>
  );
}
