import {useState} from 'react';
import {View} from 'react-native';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {ListRow} from '../../components/lists/ListRow';
import {Stepper} from '../../components/forms/Stepper';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {MAX_WEEKLY_GOAL_MIN} from '../../model/settings';
import {selectSettings} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function GoalFields() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {weeklyGoalMin, weekStart} = useAppSelector(selectSettings);
  const [choosing, setChoosing] = useState(false);
  return (
    <View>
      <Stepper
        label={t('time.goal')}
        decimal
        value={Math.round((100 * weeklyGoalMin) / 60) / 100}
        min={0}
        max={MAX_WEEKLY_GOAL_MIN / 60}
        display={hours =>
          hours > 0 ? format.duration(hours * 60) : t('time.goalOff')
        }
        onChange={hours =>
          dispatch(updateSettings({weeklyGoalMin: Math.round(hours * 60)}))
        }
      />
      <ListRow
        title={t('time.weekStart')}
        detail={format.weekday(weekStart)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('time.weekStart')}
          options={FROM_MONDAY.map(value => ({
            value,
            label: format.weekday(value),
          }))}
          value={weekStart}
          onChoose={chosen => dispatch(updateSettings({weekStart: chosen}))}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
