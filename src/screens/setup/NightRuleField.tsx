import {StyleSheet, View} from 'react-native';
import {Labelled} from '../../components/forms/Labelled';
import {OptionRow} from '../../components/forms/OptionRow';
import {calculateDay} from '../../domain/prayer/calculate';
import {addDays} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {NIGHT_RULES, type TimesBasis} from '../../model/settings';
import {selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {space} from '../../theme';

interface NightRuleFieldProps {
  basis: TimesBasis;
}

/** At midsummer the rules often agree; some weeks before, they differ most. */
const BEFORE_MIDSUMMER = 42;

export function NightRuleField({basis}: NightRuleFieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const year = useAppSelector(selectToday).slice(0, 4);
  const date = `${year}-${basis.place.lat < 0 ? 12 : '06'}-21`;

  return (
    <Labelled label={t('setup.nights')} hint={t('setup.nightHint')}>
      <View
        role="radiogroup"
        aria-label={t('setup.nights')}
        style={styles.options}>
        {NIGHT_RULES.map(nightRule => {
          const on = (day: string) => {
            const {fajr, isha} = calculateDay({
              ...basis.place,
              ...basis,
              date: day,
              nightRule,
            });
            return t('setup.nightPreview', {
              date: format.date(day, 'short'),
              fajr: format.time(fajr),
              isha: format.time(isha),
            });
          };
          return (
            <OptionRow
              key={nightRule}
              label={t(`setup.nightRules.${nightRule}`)}
              detail={`${on(addDays(date, -BEFORE_MIDSUMMER))}\n${on(date)}`}
              chosen={basis.nightRule === nightRule}
              onPress={() => dispatch(updateSettings({nightRule}))}
            />
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({options: {gap: space.sm}});
