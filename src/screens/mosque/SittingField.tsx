import {Labelled} from '../../components/forms/Labelled';
import {Segmented} from '../../components/forms/Segmented';
import {FRIDAY, addDays, startOfWeek} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {selectAlmanac, selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';

/** Asks which Jumu'ah the user attends, if the coming Friday has several. */
export function SittingField() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const almanac = useAppSelector(selectAlmanac);
  const today = useAppSelector(selectToday);
  const chosen = useAppSelector(state => state.settings.jumuahSitting);
  const sittings =
    almanac?.(startOfWeek(addDays(today, 6), FRIDAY)).jumuah ?? [];
  return sittings.length > 1 ? (
    <Labelled label={t('mosque.sitting')}>
      <Segmented
        label={t('mosque.sitting')}
        options={sittings.map((time, value) => ({
          value,
          label: format.time(time),
        }))}
        value={chosen < sittings.length ? chosen : 0}
        onChange={jumuahSitting => dispatch(updateSettings({jumuahSitting}))}
      />
    </Labelled>
  ) : null;
}
