import {useContext, useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {comingClashes} from '../../domain/insights/comingDays';
import {ENOUGH, isEnough} from '../../domain/insights/findings/leaders';
import {useInSight} from '../../hooks/useInSight';
import {useTranslation} from '../../i18n/useTranslation';
import type {Prayer} from '../../model/basics';
import {useComingDays} from '../../queries/insights';
import {space, themedStyles} from '../../theme';
import type {CardProps} from './detail';
import {IsExample} from './example';
import {useFindingWords} from './useFindingWords';

/** "2 such appointments this week", once the coming days are read. */
function ComingCount({prayer, otherwise}: {prayer: Prayer; otherwise: string}) {
  const {t} = useTranslation();
  const days = useComingDays();
  const count = days ? comingClashes(days, prayer).length : 0;
  return count > 0 ? t('insights.finding.comingClashes', {count}) : otherwise;
}

/** The most useful finding, and the others on request. No finding, no claim. */
export function FindingCard({report, onOpen}: CardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wordsOf = useFindingWords(report);
  const example = useContext(IsExample);
  const looksAhead = useDeferredValue(useInSight() && !example, false);
  const [expanded, setExpanded] = useState(false);
  const {findings, activity, done} = report;

  if (findings.length === 0) {
    return (
      done.total > 0 &&
      !isEnough(activity) && (
        <Card style={styles.waiting}>
          <Icon name="sprout-outline" tone="primary" />
          <AppText variant="small" tone="label" style={styles.words}>
            {t('insights.finding.tooFew', ENOUGH)}
          </AppText>
        </Card>
      )
    );
  }

  return (
    <Card
      role="group"
      aria-label={t('insights.finding.title')}
      style={styles.card}>
      {findings.slice(0, expanded ? undefined : 1).map((finding, index) => {
        const {text, point, action, detail} = wordsOf(finding);
        const at = text.lastIndexOf(point);
        return (
          <Touch
            key={index}
            onPress={() => onOpen(detail)}
            style={[styles.finding, index > 0 && styles.divided]}>
            <Icon name="lightbulb-on-outline" tone="primary" />
            <View style={styles.words}>
              <AppText variant="small">
                {text.slice(0, at)}
                <AppText variant="smallStrong">{point}</AppText>
                {text.slice(at + point.length)}
              </AppText>
              <AppText variant="smallStrong" tone="primary">
                {finding.kind === 'clash' && looksAhead ? (
                  <ComingCount prayer={finding.prayer} otherwise={action} />
                ) : (
                  action
                )}
                {'\u00A0›'}
              </AppText>
            </View>
          </Touch>
        );
      })}
      {findings.length > 1 && (
        <Touch
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={[styles.more, styles.divided]}>
          <AppText variant="small" tone="muted">
            {expanded
              ? t('insights.finding.fewer')
              : t('insights.finding.more', {count: findings.length - 1})}
          </AppText>
          <Icon
            name={expanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            tone="muted"
          />
        </Touch>
      )}
    </Card>
  );
}

const useStyles = themedStyles(color => ({
  card: {gap: 0, paddingVertical: 0, paddingHorizontal: space.ms},
  waiting: {flexDirection: 'row', gap: space.ms, padding: space.ms},
  finding: {flexDirection: 'row', gap: space.ms, paddingVertical: space.ms},
  divided: {borderTopWidth: 1, borderTopColor: color.border},
  words: {flex: 1, gap: space.xs},
  more: {flexDirection: 'row', alignItems: 'center'},
}));
