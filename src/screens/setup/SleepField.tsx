import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {ListRow} from '../../components/lists/ListRow';
import {PickerSheet} from '../../components/sheets/PickerSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import {DEFAULT_WAKE_TIME} from '../../model/settings';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {updateSettings} from '../../store/settings/settings';

export function SleepField() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const bedtime = useAppSelector(state => state.settings.bedtime);
  const wakeTime = useAppSelector(state => state.settings.wakeTime);
  const [open, setOpen] = useState(false);
  const [picking, setPicking] = useState<'bedtime' | 'wakeTime' | null>(null);
  const from = format.clock(bedtime);

  return (
    <>
      <ListRow
        icon="bed-outline"
        title={t('sleep.title')}
        detail={
          wakeTime
            ? t('sleep.span', {from, to: format.clock(wakeTime)})
            : t('sleep.untilFajr', {from})
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('sleep.title')} onClose={() => setOpen(false)}>
          <AppText variant="small" tone="muted">
            {t('sleep.hint')}
          </AppText>
          <ListRow
            icon="bed-outline"
            title={t('sleep.bedtime')}
            detail={from}
            onPress={() => setPicking('bedtime')}
          />
          <ListRow
            icon="weather-sunset-up"
            title={t('sleep.fromFajr')}
            on={wakeTime === null}
            onPress={() =>
              dispatch(
                updateSettings({wakeTime: wakeTime ? null : DEFAULT_WAKE_TIME}),
              )
            }
          />
          {wakeTime && (
            <ListRow
              icon="alarm"
              title={t('sleep.wakeTime')}
              detail={format.clock(wakeTime)}
              onPress={() => setPicking('wakeTime')}
            />
          )}
        </Sheet>
      )}
      {picking && (
        <PickerSheet
          mode="time"
          title={t(`sleep.${picking}`)}
          value={
            picking === 'bedtime' ? bedtime : (wakeTime ?? DEFAULT_WAKE_TIME)
          }
          onPick={time => dispatch(updateSettings({[picking]: time}))}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
