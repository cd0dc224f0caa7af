import {useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Card} from '../../../components/basics/Card';
import {Icon, type Glyph} from '../../../components/basics/Icon';
import {Tag} from '../../../components/basics/Tag';
import {useCompact} from '../../../hooks/useCompact';
import {useTranslation} from '../../../i18n/useTranslation';
import {space, type Tone} from '../../../theme';
import {IsExample} from '../example';
import {cardPadding} from './Drawing';

export interface LegendKey {
  label: string;
  tone: Tone;
  glyph?: Glyph;
}

interface ChartCardProps {
  title: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stands under the chart. */
  note?: string | null;
  legend?: readonly LegendKey[];
  children: ReactNode;
}

export function ChartCard({
  title,
  actions,
  note,
  legend,
  children,
}: ChartCardProps) {
  const {t} = useTranslation();
  const example = useContext(IsExample);
  const paddingHorizontal = cardPadding(useCompact());
  return (
    <Card
      role="group"
      aria-label={title}
      style={[styles.card, {paddingHorizontal}]}>
      <View style={styles.head}>
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          tone="heading"
          style={styles.title}>
          {title}
        </AppText>
        {example && <Tag label={t('insights.example.tag')} />}
        {actions}
      </View>
      {children}
      {legend && (
        <View aria-hidden style={styles.legend}>
          {legend.map(({label, tone, glyph = 'circle'}) => (
            <View key={label} style={styles.key}>
              <Icon name={glyph} size={12} tone={tone} />
              <AppText variant="caption" tone="muted" style={styles.words}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {note ? (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.ms},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  title: {flexGrow: 1, flexShrink: 1},
  words: {flexShrink: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.ms,
    rowGap: space.xs,
  },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
