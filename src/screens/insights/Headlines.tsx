import {View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {METRICS} from '../../domain/insights/work';
import {useCompact} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import {radius, space, themedStyles} from '../../theme';
import type {CardProps} from './detail';
import {useFigures} from './useFigures';

interface TileProps {
  figure: string;
  label: string;
  spoken: string;
  /** The period before: its figure, and whether this one is higher or lower. */
  before: {figure: string; direction: number} | null;
  /** Keeps the line free while the period before is being read. */
  awaited: boolean;
  onPress(): void;
}

const TREND_GLYPHS = ['triangle-down', 'equal', 'triangle'] as const;
/** From this text size on, three tiles no longer fit side by side. */
const STACKED_FROM = 1.3;

const useStacked = () => useWindowDimensions().fontScale >= STACKED_FROM;

function Tile({figure, label, spoken, before, awaited, onPress}: TileProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const compact = useCompact();
  const stacked = useStacked();
  // A fall is a fact and not a fault, so it is never red.
  const tone = before?.direction === 1 ? 'primary' : 'label';
  return (
    <Touch
      aria-label={spoken}
      onPress={onPress}
      style={[
        styles.tile,
        !stacked && styles.third,
        compact && styles.compact,
      ]}>
      <AppText variant="heading" tone="heading" numberOfLines={1}>
        {figure}
      </AppText>
      <AppText variant="caption" tone="heading">
        {label}
      </AppText>
      {awaited && <View style={styles.trend} />}
      {before && (
        <View style={styles.trend}>
          <Icon
            name={TREND_GLYPHS[before.direction + 1] ?? 'equal'}
            size={10}
            tone={tone}
          />
          <AppText
            variant={compact ? 'caption' : 'captionStrong'}
            tone={tone}
            style={styles.before}>
            {before.direction === 0
              ? t('insights.headline.same')
              : t('insights.headline.from', {figure: before.figure})}
          </AppText>
        </View>
      )}
    </Touch>
  );
}

export function Headlines({report, onOpen}: CardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const figures = useFigures();
  const stacked = useStacked();
  const share = report.percentOfPlan;
  const shareBefore = report.previous?.percentOfPlan ?? null;
  const percent = (value: number | null) =>
    value === null ? '–' : t('insights.percent', {value});
  const awaited =
    report.previous === undefined &&
    (report.activity.firstDate ?? '') < report.period.from;
  const compared = share !== null && shareBefore !== null;
  const spokenShare = {
    name: t('insights.headline.spokenPlan'),
    value: share === null ? t('insights.plan.none') : percent(share),
    before: percent(shareBefore),
  };

  return (
    <View style={[styles.tiles, !stacked && styles.row]}>
      {METRICS.map(metric => {
        const {total} = report[metric];
        const before = report.previous?.[metric].total;
        return (
          <Tile
            key={metric}
            figure={figures.brief(metric, total)}
            label={
              metric === 'done'
                ? t('insights.headline.done', {count: total})
                : t('insights.headline.minutes')
            }
            spoken={figures.spoken(
              metric,
              t(`insights.metric.${metric}`),
              total,
              before,
            )}
            before={
              before === undefined
                ? null
                : {
                    figure: figures.brief(metric, before),
                    direction: Math.sign(total - before),
                  }
            }
            awaited={awaited}
            onPress={() => onOpen({kind: 'work', metric})}
          />
        );
      })}
      <Tile
        figure={percent(share)}
        label={t('insights.headline.plan')}
        spoken={t(
          compared ? 'insights.barAndBefore' : 'insights.bar',
          spokenShare,
        )}
        before={
          compared
            ? {
                figure: percent(shareBefore),
                direction: Math.sign(share - shareBefore),
              }
            : null
        }
        awaited={awaited}
        onPress={() => onOpen({kind: 'plan'})}
      />
    </View>
  );
}

const useStyles = themedStyles(color => ({
  tiles: {gap: space.sm},
  row: {flexDirection: 'row'},
  third: {flex: 1},
  tile: {
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    paddingLeft: space.ms,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.pale,
  },
  compact: {paddingLeft: space.sm, paddingRight: 2},
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 16,
    marginTop: 2,
    gap: 3,
  },
  before: {flexShrink: 1},
}));
