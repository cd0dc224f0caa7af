import {
  firstOpenDate,
  practiceDay,
  practiceLogId,
} from '../../../domain/practices/days';
import {currentStreak} from '../../../domain/practices/streaks';
import {dateRange} from '../../../domain/time/dates';
import {create} from '../../../model/change';
import {loadLogRows} from '../../../services/db/queries/worshipQueries';
import {selectToday} from '../../selectors';
import {openPlanner} from '../../testing/openPlanner';
import {write} from '../../write';
import {addPractice} from '../edit';
import {logPractice} from '../log';
import {settledStreak} from '../settledStreak';

export const doneLog = date =>
  create('practiceLog', {
    id: practiceLogId('witr', date),
    practiceId: 'witr',
    date,
    state: 'done',
  });

/** A planner with one practice, whose id is `witr`. */
export async function openWithWitr(options = {}) {
  const planner = await openPlanner(options);
  const {dispatch, read, store, services} = planner;
  const today = () => selectToday(store.getState());
  await dispatch(
    addPractice('witr', {
      name: 'Witr',
      anchorPrayer: 'isha',
      offsetMin: 60,
      active: true,
    }),
  );
  const history = () =>
    read(async reader => {
      const practice = await reader.find('practice', 'witr');
      return {
        practice,
        today: today(),
        rows: await loadLogRows(
          reader,
          'witr',
          firstOpenDate(today()),
          today(),
        ),
        settled: await settledStreak(
          services.repository,
          reader,
          practice,
          today(),
        ),
      };
    });
  return {
    ...planner,
    today,
    tick: (date = today(), kept = true) =>
      dispatch(logPractice('witr', date, kept)),
    keptBetween: (from, to) =>
      dispatch(write(dateRange(from, to).map(doneLog))),
    all: kind => read(reader => reader.all(kind)),
    toast: () => store.getState().toast.current?.text,
    history,
    streak: async () => currentStreak(await history()),
    undo: () =>
      dispatch(write(store.getState().toast.current.undo, {isUndo: true})),
    async days(from, to) {
      const rows = await read(reader => loadLogRows(reader, 'witr', from, to));
      const {practice} = await history();
      return dateRange(from, to).map(date =>
        practiceDay(rows, practice, date, today()),
      );
    },
  };
}
