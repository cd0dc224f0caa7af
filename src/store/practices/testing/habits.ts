import {firstOpenDate, practiceLogId} from '../../../domain/practices/days';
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
  return {
    ...planner,
    today,
    tick: (date = today(), kept = true) =>
      dispatch(logPractice('witr', date, kept)),
    keptBetween: (from, to) =>
      dispatch(write(dateRange(from, to).map(doneLog))),
    all: kind => read(reader => reader.all(kind)),
    toast: () => store.getState().toast.current?.text,
    streak: () =>
      read(async reader =>
        currentStreak({
          practiceId: 'witr',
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
            'witr',
            today(),
          ),
        }),
      ),
  };
}
