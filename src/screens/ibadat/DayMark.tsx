import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon, type Glyph} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {
  canLog,
  isKept,
  practiceDay,
  type LogRows,
  type PracticeDay,
} from '../../domain/practices/days';
import {isPracticeDay} from '../../domain/practices/routine';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import type {Practice} from '../../model/worship';
import {logPractice} from '../../store/practices/log';
import {selectToday} from '../../store/selectors';
import {TOUCH, radius, space, themedStyles, type Tone} from '../../theme';

interface DayDiscProps {
  state: PracticeDay;
  small?: boolean;
  /** Draws a ring, which says that the day can be tapped. */
  inviting?: boolean;
}

interface DayMarkProps {
  practice: Practice;
  rows: LogRows;
  date: IsoDate;
  /** Stands over the mark. */
  caption: string;
}

const GLYPHS: Partial<Record<PracticeDay, {name: Glyph; tone: Tone}>> = {
  done: {name: 'check-bold', tone: 'onPrimary'},
  madeUp: {name: 'history', tone: 'text'},
  excused: {name: 'pause', tone: 'muted'},
  missed: {name: 'minus', tone: 'muted'},
};

export function DayDisc({state, small, inviting}: DayDiscProps) {
  const styles = useStyles();
  const glyph = GLYPHS[state];
  return (
    <View
      style={[
        styles.disc,
        small && styles.small,
        styles[state],
        inviting && styles.inviting,
      ]}>
      {glyph && <Icon {...glyph} size={small ? 13 : 17} />}
    </View>
  );
}

/** One day of a practice. While it can be logged, a tap ticks or unticks it. */
export function DayMark({practice, rows, date, caption}: DayMarkProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const state = practiceDay(rows, practice, date, today);
  const kept = isKept(state);
  const isItsDay = isPracticeDay(practice, date);
  const open = canLog(date, today) && (isItsDay || kept);
  const cell = {
    'aria-label': t('ibadat.dayLabel', {
      date: format.date(date, 'full'),
      state: t(`ibadat.state.${isItsDay || kept ? state : 'notDue'}`),
    }),
    style: styles.cell,
    children: (
      <>
        <AppText
          variant={date === today ? 'captionStrong' : 'caption'}
          tone={date === today ? 'primary' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
        <DayDisc state={state} inviting={open && !kept && state !== 'open'} />
      </>
    ),
  };
  return open ? (
    <Touch
      {...cell}
      role="checkbox"
      aria-checked={kept}
      onPress={() => dispatch(logPractice(practice.id, date, !kept))}
    />
  ) : (
    <View {...cell} accessible role="img" />
  );
}

/** Lets a row of seven marks keep a thumb's width each on a narrow phone. */
export const WEEK_WIDTH = 7 * TOUCH;

const useStyles = themedStyles(color => ({
  cell: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs},
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  small: {width: 20, height: 20},
  inviting: {borderWidth: 1.5, borderColor: color.muted},
  done: {backgroundColor: color.primary},
  madeUp: {backgroundColor: color.sage},
  excused: {backgroundColor: color.warningTint},
  missed: {backgroundColor: color.sunken},
  open: {borderWidth: 2, borderColor: color.primary},
  blank: {borderWidth: 1, borderColor: color.border},
}));
