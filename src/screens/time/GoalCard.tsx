import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {percentOfGoal} from '../../domain/tracking/week';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {space, usePalette} from '../../theme';

interface GoalCardProps {
  minutes: number;
  /** 0 for none. */
  goalMin: number;
}

const BAR_HEIGHT = 12;

export function GoalCard({minutes, goalMin}: GoalCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const percent = goalMin > 0 ? percentOfGoal(minutes, goalMin) : null;
  const goal = format.duration(goalMin);
  return (
    <Card pale>
      <View style={styles.figures}>
        <AppText variant="title" tone="heading">
          {format.duration(minutes)}
        </AppText>
        {percent !== null && (
          <AppText variant="subheading" tone="primary">
            {t('insights.percent', {value: percent})}
          </AppText>
        )}
      </View>
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={t('time.goalProgress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.min(100, percent)}>
          <Bar
            progress={Math.min(1, minutes / goalMin)}
            animated={false}
            width={null}
            height={BAR_HEIGHT}
            borderRadius={BAR_HEIGHT / 2}
            borderWidth={0}
            color={palette.primary}
            unfilledColor={palette.background}
          />
        </View>
      )}
      <AppText variant="small" tone="heading">
        {percent === null
          ? t('time.noGoal')
          : t(minutes < goalMin ? 'time.toGo' : 'time.reached', {
              goal,
              left: format.duration(goalMin - minutes),
            })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
