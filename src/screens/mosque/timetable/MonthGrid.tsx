import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Touch} from '../../../components/basics/Touch';
import {FRIDAY, weekdayOf} from '../../../domain/time/dates';
import {
  JUMUAH,
  columnKey,
  type TimeKind,
} from '../../../domain/timetable/cells';
import type {TableCheck} from '../../../domain/timetable/tableEdit';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {PRAYERS, type IsoDate} from '../../../model/basics';
import {radius, space, themedStyles} from '../../../theme';

interface MonthGridProps {
  dates: IsoDate[];
  kind: TimeKind;
  check: TableCheck;
  onOpen(date: IsoDate): void;
  header: ReactNode;
  footer: ReactNode;
}

/** Six cells share a phone's width, so their text can grow only a little. */
const CELL_TEXT = {
  maxFontSizeMultiplier: 1.3,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};
const MARKS = {error: '!', warning: '?', text: ''};

/** The prayers' names, which stay in sight. */
const STICKY = [1];

export function MonthGrid({
  dates,
  kind,
  check,
  onOpen,
  header,
  footer,
}: MonthGridProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  function cellOf(date: IsoDate, key: string) {
    const has = (problems: TableCheck['errors']) =>
      problems.some(each => each.date === date && columnKey(each) === key);
    const doubt = has(check.warnings) ? 'warning' : 'text';
    const tone = has(check.errors) ? 'error' : doubt;
    const text = check.tidy[date]?.[key] ?? '–';
    return {tone, text: text + MARKS[tone]} as const;
  }

  return (
    <ScrollView
      stickyHeaderIndices={STICKY}
      contentContainerStyle={styles.content}>
      <View style={styles.around}>{header}</View>
      <View aria-hidden>
        <View style={[styles.cells, styles.head]}>
          <View style={styles.date} />
          {PRAYERS.map(prayer => (
            <AppText
              key={prayer}
              {...CELL_TEXT}
              variant="captionStrong"
              tone="heading"
              style={[styles.cell, prayer === 'maghrib' && styles.wide]}>
              {t(`prayer.${prayer}`)}
            </AppText>
          ))}
        </View>
      </View>
      {dates.map(date => {
        const cells = PRAYERS.map(prayer => ({
          prayer,
          ...cellOf(date, columnKey({prayer, kind})),
        }));
        const friday = weekdayOf(date) === FRIDAY;
        const jumuah = cellOf(date, columnKey(JUMUAH));
        const spoken = [
          format.date(date),
          ...cells.map(cell => `${t(`prayer.${cell.prayer}`)} ${cell.text}`),
          ...(friday ? [`${t('jumuah')} ${jumuah.text}`] : []),
        ];
        return (
          <Touch
            key={date}
            aria-label={spoken.join(', ')}
            onPress={() => onOpen(date)}
            style={[styles.row, friday && styles.friday]}>
            <View style={styles.cells}>
              <View style={styles.date}>
                <AppText {...CELL_TEXT} variant="smallStrong" tone="heading">
                  {Number(date.slice(8))}
                </AppText>
                <AppText {...CELL_TEXT} variant="caption" tone="muted">
                  {format.date(date, 'dayShort')}
                </AppText>
              </View>
              {cells.map(({prayer, tone, text}) => (
                <AppText
                  key={prayer}
                  {...CELL_TEXT}
                  variant="small"
                  tone={tone}
                  style={[
                    styles.cell,
                    prayer === 'maghrib' && styles.wide,
                    styles[tone],
                  ]}>
                  {text}
                </AppText>
              ))}
            </View>
            {friday && (
              <AppText
                variant="caption"
                tone={jumuah.tone}
                style={styles.jumuah}>
                {spoken[spoken.length - 1]}
              </AppText>
            )}
          </Touch>
        );
      })}
      <View style={styles.around}>{footer}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(color => ({
  content: {paddingHorizontal: space.md},
  around: {gap: space.md, paddingVertical: space.md},
  head: {
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: color.pale,
  },
  row: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  friday: {backgroundColor: color.tint},
  cells: {flexDirection: 'row', alignItems: 'center'},
  date: {width: 36, alignItems: 'center'},
  cell: {flex: 1, textAlign: 'center', borderRadius: radius.xs},
  wide: {flex: 1.2},
  jumuah: {textAlign: 'center', paddingLeft: 36},
  text: {},
  warning: {backgroundColor: color.warningTint},
  error: {backgroundColor: color.errorTint},
}));
