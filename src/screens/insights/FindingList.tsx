import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon, type Glyph} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {THRESHOLDS, type Finding} from '../../domain/insights/findings';
import {percentOf} from '../../domain/insights/plan';
import type {Occasion} from '../../domain/insights/nextOccasion';
import {useFormat} from '../../queries/useStore';
import {space, themedStyles} from '../../theme';
import type {CardProps} from './chartProps';

interface FindingListProps extends CardProps {
  /** True on the day of the first tick or time entry. */
  firstDay: boolean;
  onPlan(occasion: Occasion): void;
}

const GLYPHS: Record<Finding['kind'], Glyph> = {
  prayer: 'lightbulb-on-outline',
  weekday: 'calendar-star',
  slip: 'calendar-arrow-right',
  overrun: 'timer-sand',
};

export function FindingList({
  report,
  firstDay,
  onDrill,
  onPlan,
}: FindingListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  function describe(finding: Finding) {
    switch (finding.kind) {
      case 'prayer': {
        const values = {...finding, prayer: t(`prayer.${finding.prayer}`)};
        return {
          text: t('insights.finding.prayer', values),
          action: t('insights.finding.planAfter', values),
          onPress: () => onPlan({prayer: finding.prayer}),
        };
      }
      case 'weekday': {
        const values = {...finding, weekday: format.weekday(finding.weekday)};
        return {
          text: t('insights.finding.weekday', values),
          action: t('insights.finding.planOn', values),
          onPress: () => onPlan({weekday: finding.weekday}),
        };
      }
      case 'slip': {
        const values = {
          ...finding,
          prayer: t(`prayer.${finding.prayer}`),
          percent: percentOf(finding.count, finding.total),
        };
        return {
          text: t('insights.finding.slip', values),
          action: t('insights.finding.seePlan', values),
          onPress: () => onDrill({view: 'plan', prayer: finding.prayer}),
        };
      }
      case 'overrun':
        return {
          text: t('insights.finding.overrun', {
            total: finding.total,
            tracked: format.duration(finding.trackedMin),
            planned: format.duration(finding.plannedMin),
          }),
          action: t('insights.finding.seeTimed'),
          onPress: () => onDrill({view: 'timed'}),
        };
    }
  }

  if (report.findings.length === 0) {
    const sparse = firstDay ? 'firstDay' : 'tooFew';
    return (
      <Card style={styles.finding}>
        <Icon
          name={report.enoughForFindings ? 'scale-balance' : 'sprout-outline'}
          tone="primary"
        />
        <AppText variant="small" tone="label" style={styles.words}>
          {t(
            `insights.finding.${report.enoughForFindings ? 'even' : sparse}`,
            THRESHOLDS,
          )}
        </AppText>
      </Card>
    );
  }

  return (
    <Card
      role="group"
      aria-label={t('insights.finding.title')}
      style={styles.card}>
      {report.findings.map((finding, index) => {
        const {text, action, onPress} = describe(finding);
        const [before, subject, after] = text.split('*');
        return (
          <Touch
            key={finding.kind}
            aria-label={`${before}${subject}${after} ${action}`}
            onPress={onPress}
            style={[
              styles.finding,
              styles.padded,
              index > 0 && styles.divided,
            ]}>
            <Icon name={GLYPHS[finding.kind]} tone="primary" />
            <View style={styles.words}>
              <AppText variant="small">
                {before}
                <AppText variant="smallStrong">{subject}</AppText>
                {after}
              </AppText>
              <AppText variant="smallStrong" tone="primary">
                {`${action}\u00A0›`}
              </AppText>
            </View>
          </Touch>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(color => ({
  card: {gap: 0, paddingVertical: 2},
  finding: {flexDirection: 'row', gap: space.ms},
  padded: {paddingVertical: space.ms},
  divided: {borderTopWidth: 1, borderTopColor: color.border},
  words: {flex: 1, gap: 2},
}));
