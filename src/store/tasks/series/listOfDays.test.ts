import fc from 'fast-check';
import {addDays, startOfWeek} from '../../../domain/time/dates';
import {DAILY, weeklyOn} from '../../../model/repeat';
import {removeTask} from '../edit';
import {MONDAY, day, item, withSeries} from './testing/withSeries';
import {tickTask} from '../status';

const TURNS = 8;
const FIELDS = ['title', 'notes', 'durationMin'];

/**
 * The model: a plain list, with an entry for each turn of the series. `usual`
 * is what the series says for that turn, and `own` what it says itself.
 */
const listOfDays = step =>
  Array.from({length: TURNS}, (_, turn) => ({
    slot: day(turn * step),
    date: day(turn * step),
    usual: {title: 'Study', notes: '', durationMin: 30},
    own: {},
    items: ['Read', 'Note'],
    ownItems: 0,
    state: 'open',
    timed: false,
  }));

const valuesOf = entry => ({...entry.usual, ...entry.own});
const isOpen = entry => entry.state === 'open';
const hasOwnWork = entry =>
  entry.timed ||
  entry.ownItems > 0 ||
  entry.date !== entry.slot ||
  Object.keys(entry.own).length > 0;
const lineOf = (date, values, items, done) =>
  JSON.stringify([date, FIELDS.map(name => values[name]), items, done]);

/** Each gives what it does to the planner, after it has changed the list. */
const ACTIONS = {
  editOne({entry, fields}) {
    Object.assign(entry.own, fields);
    return (app, view) => app.save(view, fields);
  },
  editFollowing({entry, fields, following}) {
    for (const each of following.filter(isOpen)) {
      const isBehind = each.slot < entry.date;
      const taken = Object.entries(fields).filter(
        ([name]) => each === entry || !(name in each.own),
      );
      for (const [name, value] of taken) {
        // A day that was moved here keeps its slot, which the new rule misses.
        delete each.own[name];
        (isBehind ? each.own : each.usual)[name] = value;
      }
    }
    return (app, view) => app.save(view, fields, 'following');
  },
  addItem({entry, text}) {
    entry.items.push(text);
    entry.ownItems++;
    return (app, view) =>
      app.save(view, ({checklist}) => ({
        checklist: [...checklist, item(text)],
      }));
  },
  addItemFollowing({entry, text, following}) {
    for (const each of following.filter(isOpen)) {
      each.items.push(text);
      each.ownItems += Number(each.slot < entry.date);
    }
    return (app, view) =>
      app.save(
        view,
        ({checklist}) => ({checklist: [...checklist, item(text)]}),
        'following',
      );
  },
  tick({entry}) {
    entry.state = 'done';
    return (app, view) => app.dispatch(tickTask(view.task.id));
  },
  track({entry, text}) {
    entry.timed = true;
    return (app, view) => app.track(view, text);
  },
  moveOne({entry, days}) {
    entry.date = addDays(entry.date, 1 + days);
    return (app, view) => app.save(view, {date: entry.date});
  },
  moveFollowing({entry, days, following, step}) {
    const date = addDays(startOfWeek(entry.slot, 1), days);
    const straddled = following.some(each => each.slot < entry.date);
    const between = each => each.date >= date && each.date < entry.date;
    if (
      step === 1 ||
      straddled ||
      date === entry.date ||
      entry.list.some(between)
    ) {
      return null;
    }
    for (const each of entry.list.filter(one => one.slot >= entry.slot)) {
      const slot = addDays(startOfWeek(each.slot, 1), days);
      each.date =
        each === entry || (isOpen(each) && each.date === each.slot)
          ? slot
          : each.date;
      each.slot = slot;
    }
    return (app, view) => app.save(view, {date}, 'following');
  },
  deleteOne({entry}) {
    entry.state = 'deleted';
    return (app, view) => app.dispatch(removeTask(view.task.id, 'one'));
  },
};

/** These may start from a finished occurrence, which they must leave alone. */
const FROM_FINISHED = ['editFollowing', 'addItemFollowing'];

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(),
  field: fc.constantFrom(...FIELDS),
  days: fc.nat(6),
});

test('any edits, moves, ticks and deletes agree with a plain list of days', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(1, 7),
      fc.array(anyStep, {minLength: 4, maxLength: 12}),
      fc.option(fc.nat()),
      async (step, steps, ending) => {
        const app = await withSeries({
          repeat: step === 1 ? DAILY : weeklyOn(1),
          untilDate: day(TURNS * step - 1),
        });
        const list = listOfDays(step);
        list.forEach(entry => (entry.list = list));
        const shown = () => list.filter(entry => entry.state !== 'deleted');
        const lineOfEntry = each =>
          lineOf(each.date, valuesOf(each), each.items, !isOpen(each));
        const lineOfView = ({task, checklist}) =>
          lineOf(
            task.date,
            task,
            checklist.map(each => each.text),
            task.status === 'done',
          );
        const views = () => app.between(MONDAY, day(200));
        const agree = async () =>
          expect((await views()).map(lineOfView).sort()).toEqual(
            shown().map(lineOfEntry).sort(),
          );
        const viewOf = async entry =>
          (await views()).find(
            view =>
              lineOfView(view) === lineOfEntry(entry) &&
              (!isOpen(entry) || view.task.occurrenceDate === entry.slot),
          );
        let timed = 0;

        for (const [at, {name, choice, field, days}] of steps.entries()) {
          const entry = shown()[choice % shown().length];
          if (entry && (isOpen(entry) || FROM_FINISHED.includes(name))) {
            const view = await viewOf(entry);
            const text = `Text ${at}`;
            const run = ACTIONS[name]({
              entry,
              step,
              days,
              text,
              fields: {[field]: field === 'durationMin' ? 40 + at : text},
              following: list.filter(each => each.date >= entry.date),
            });
            await run?.(app, view);
            timed += Number(name === 'track');
            await agree();
          }
        }

        const last = ending === null ? null : shown()[ending % shown().length];
        if (last) {
          const {task} = await viewOf(last);
          await app.dispatch(removeTask(task.id, 'following'));
          list
            .filter(each => isOpen(each) && each.date >= last.date)
            .filter(each => each === last || !hasOwnWork(each))
            .forEach(each => (each.state = 'deleted'));
          await agree();
        }

        const ids = (await views()).map(view => view.task.id);
        const entries = await app.read(read => read.all('timeEntry'));
        expect(
          entries.filter(each => ids.includes(each.taskId) || each.keptTitle),
        ).toHaveLength(timed);
      },
    ),
    {numRuns: 60},
  ));
