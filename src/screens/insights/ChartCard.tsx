import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Tag} from '../../components/basics/Tag';
import {radius, space, usePalette, type Tone} from '../../theme';

export interface LegendKey {
  label: string;
  tone: Tone;
}

interface ChartCardProps {
  title: string;
  note: string;
  legend?: readonly LegendKey[];
  children: ReactNode;
}

/** True around made-up figures, so that every card says they are. */
export const IsExample = createContext(false);

export function ChartCard({title, note, legend, children}: ChartCardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const example = useContext(IsExample);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.head}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subheading"
            tone="heading"
            style={styles.words}>
            {title}
          </AppText>
          {example && <Tag label={t('insights.example.tag')} />}
        </View>
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      </View>
      {children}
      {legend && (
        <View aria-hidden style={styles.legend}>
          {legend.map(({label, tone}) => (
            <View key={label} style={styles.key}>
              <View style={[styles.swatch, {backgroundColor: palette[tone]}]} />
              <AppText variant="caption" tone="muted" style={styles.words}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

/** The legend of a chart whose bars have the period before beside them. */
export function useComparisonLegend(
  compared: boolean,
): LegendKey[] | undefined {
  const {t} = useTranslation();
  return compared
    ? [{label: t('insights.legendBefore'), tone: 'outline'}]
    : undefined;
}

const styles = StyleSheet.create({
  card: {gap: space.ms},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: {flexShrink: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.ms,
    rowGap: space.xs,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
  swatch: {width: 10, height: 10, borderRadius: radius.xs - 1},
});
