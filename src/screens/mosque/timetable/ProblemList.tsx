import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {
  isError,
  type CellProblem,
  type SheetProblem,
} from '../../../domain/timetable/problems';
import {joinRuns} from '../../../domain/timetable/sheetConcerns';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';
import {space} from '../../../theme';
import {useColumnName} from './useColumnName';

type Problem = CellProblem | SheetProblem;

interface ProblemListProps {
  problems: readonly Problem[];
  /** The user's own table has calculated times where a sheet has none. */
  isOwn?: boolean;
  /** Makes each problem a button that opens its day. */
  onOpen?(date: IsoDate): void;
}

const FIRST_SHOWN = 5;

/** What is wrong, without saying where. */
export function useProblemText() {
  const {t} = useTranslation();
  return (problem: Problem) =>
    t(`timetableProblem.${problem.code}`, {
      value: problem.value,
      expected: 'expected' in problem ? problem.expected : undefined,
    });
}

export function ProblemList({problems: all, isOwn, onOpen}: ProblemListProps) {
  const problems = joinRuns(all);
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useColumnName();
  const textOf = useProblemText();
  const [limit, setLimit] = useState(FIRST_SHOWN);

  const placeOf = ({
    line,
    date,
    until,
    prayer,
    kind,
  }: (typeof problems)[number]) =>
    [
      line && t('timetable.line', {line}),
      date &&
        [date, until ?? []]
          .flat()
          .map(each => format.date(each))
          .join(' – '),
      prayer && kind && nameOf({prayer, kind}),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      {problems.slice(0, limit).map((problem, index) => {
        const {date} = problem;
        const place = placeOf(problem);
        const row = (
          <View key={index} style={styles.row}>
            {isError(problem) ? (
              <Icon name="alert-circle-outline" size={20} tone="error" />
            ) : (
              <Icon name="alert-outline" size={20} tone="warning" />
            )}
            <View style={styles.words}>
              {place ? (
                <AppText variant="smallStrong" tone="heading">
                  {place}
                </AppText>
              ) : null}
              <AppText variant="small">
                {isOwn && problem.code === 'missingColumn'
                  ? t('ownTimes.missingColumn')
                  : textOf(problem)}
              </AppText>
            </View>
          </View>
        );
        return onOpen && date ? (
          <Touch key={index} onPress={() => onOpen(date)}>
            {row}
          </Touch>
        ) : (
          row
        );
      })}
      {problems.length > limit && (
        <Button
          look="plain"
          label={t('timetable.more', {number: problems.length - limit})}
          onPress={() => setLimit(limit + 100)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  words: {flex: 1},
});
