import fc from 'fast-check';
import {pick} from '../../domain/fields';
import {foldText} from '../../domain/fold';
import {carriedOver} from '../../domain/schedule/planDays';
import {occurrenceId} from '../../domain/series/recurrence';
import {NO_FILTER} from '../../domain/search/filter';
import {LISTED_FIELDS} from '../../domain/tasks/listedTask';
import {DAILY, weeklyOn} from '../../model/repeat';
import {PRIORITIES} from '../../model/task';
import {createReader} from '../../services/db/engine/reader';
import {loadCarried} from '../../services/db/queries/backlogQueries';
import {findTask} from '../../services/db/queries/dayQueries';
import {DRIVERS} from '../../services/db/drivers/testing/drivers';
import {
  searchInsideWords,
  searchReviews,
  searchTasks,
} from '../../services/db/queries/searchQueries';
import {createProject} from '../projects/projects';
import {saveReviewText} from '../review/dayReview';
import {selectToday} from '../selectors';
import {removeTask} from '../tasks/edit';
import {restoreTask, tickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';

describe.each(DRIVERS)('search on %s', (_name, openDatabase) => {
  async function open() {
    const planner = await openPlanner({db: await openDatabase()});
    const page = (text, filter = {}, limit = 20, search = searchTasks) =>
      planner.read(read =>
        search(read, {
          text,
          filter: {...NO_FILTER, ...filter},
          today: selectToday(planner.store.getState()),
          limit,
        }),
      );
    const found = async (...request) =>
      (await page(...request)).views.map(view => view.task);
    const titles = async (...request) =>
      (await found(...request)).map(task => task.title);
    const inside = (text, filter) =>
      titles(text, filter, 20, searchInsideWords);
    return {...planner, page, found, titles, inside};
  }

  it('finds words however they are spelled, at every letter typed', async () => {
    const {addTask, titles} = await open();
    const cases = {
      über: 'Überweisung',
      ueberweisung: 'Überweisung',
      pruefung: 'Prüfung',
      prufung: 'Prüfung',
      strasse: 'Straße',
      jumuah: "Jumu'ah",
      القرآن: 'الْقُرْآن',
      اذكار: 'أذكار',
      isik: 'Işık',
      einarbeitungsplan: 'Einarbeitungsplan',
    };
    for (const title of new Set(Object.values(cases))) {
      await addTask({title});
    }
    for (const [text, title] of Object.entries(cases)) {
      expect(await titles(text)).toEqual([title]);
      for (let typed = 1; typed < text.length; typed++) {
        expect(await titles(text.slice(0, typed))).toContain(title);
      }
    }
  });

  it('finds a word inside another, apart from the matches at a start', async () => {
    const {addTask, titles, inside} = await open();
    const cases = {
      prüfung: ['Prüfung anmelden', 'Grammatikprüfung'],
      leber: ['Leberwurst', 'Schweineleber kaufen'],
      قرآن: ['قرآن كريم', 'قراءة الْقُرْآن'],
      حج: ['حج', 'مناسك الحج'],
      eintritt: ['Eintritt zahlen', 'Kinoeintritt'],
      'zu plan': ['Plan zum Umzug', 'Wochenplan zur Ansicht'],
    };
    for (const title of Object.values(cases).flat()) {
      await addTask({title});
    }
    for (const [text, [atStart, within]] of Object.entries(cases)) {
      expect([await titles(text), await inside(text)]).toEqual([
        [atStart],
        [within],
      ]);
    }
    for (const text of ['', 'ng', '*', '[a-z]?', 'rebel']) {
      expect(await inside(text)).toEqual([]);
    }
  });

  it('finds reviews, and forgets what was changed', async () => {
    const {dispatch, read} = await open();
    const dates = async text =>
      (await read(from => searchReviews(from, text, 9))).map(each => each.date);
    await dispatch(saveReviewText('2027-01-01', 'grateful', 'Die Prüfung'));
    await dispatch(saveReviewText('2027-01-01', 'plan', 'Lernen'));
    await dispatch(saveReviewText('2027-01-02', 'plan', 'Fahrprüfung'));
    expect(await dates('pruefung')).toEqual(['2027-01-01', '2027-01-02']);
    expect(await dates('lern prüf')).toEqual(['2027-01-01']);
    expect(await dates('*')).toEqual([]);
    await dispatch(saveReviewText('2027-01-01', 'grateful', ''));
    expect(await dates('prüfung')).toEqual(['2027-01-02']);
  });

  it('lists tasks without a date after those that have one', async () => {
    const {addTask, editTask, titles} = await open();
    const id = await addTask({title: 'Someday'});
    await addTask({title: 'In May', date: '2027-05-01'});
    await editTask(id, {later: true});
    expect(await titles('', {}, 1)).toEqual(['In May']);
    expect(await titles('')).toEqual(['In May', 'Someday']);
  });

  it('treats operators and symbols as text', async () => {
    const {addTask, titles} = await open();
    const cases = {
      '"': 'Say "salam"',
      '*': 'Five * review',
      'a OR': 'Apples or pears',
      '-x': 'X-ray',
      '%': '50% off',
      '🎂': 'Cake 🎂',
      'NEAR NOT': 'Not near home',
      '§': 'Read § 5',
    };
    for (const title of Object.values(cases)) {
      await addTask({title});
    }
    for (const [text, title] of Object.entries(cases)) {
      expect(await titles(text)).toEqual([title]);
    }
    expect(await titles('¶n')).toEqual(['Not near home']);
    const manyWords = Array.from({length: 66}, (_, at) => 10 + at).join(' ');
    expect(await titles(manyWords)).toEqual([]);
  });

  it('searches notes and checklists, and forgets what was changed', async () => {
    const {addTask, editTask, dispatch, titles} = await open();
    const id = await addTask({
      title: 'Shopping',
      notes: 'Bring the bags',
      checklist: [{id: 'item', text: 'Dates', done: false}],
    });
    expect(await titles('dates bag shop')).toEqual(['Shopping']);
    await editTask(id, {checklist: [], date: '2027-02-01'});
    expect(await titles('dates')).toEqual([]);
    expect(await titles('bags')).toEqual(['Shopping']);
    await dispatch(removeTask(id, 'one'));
    expect(await titles('')).toEqual([]);
  });

  it("reads what a page's rows show in one call", async () => {
    const {addTask, page, read, db} = await open();
    const id = await addTask({
      title: '100% "dates" %s',
      notes: 'Two\nlines',
      checklist: [
        {id: 'z', text: 'First', done: true},
        {id: 'a', text: 'Second', done: false},
      ],
    });
    const {task} = await read(from => findTask(from, id));
    const projectIds = Array.from({length: 600}, (_, at) => `project${at}`);
    expect((await page('dates', {projectIds})).views).toEqual([]);

    const query = jest.fn(db.query);
    const {views} = await searchTasks(createReader({...db, query}), {
      text: 'dates',
      filter: {...NO_FILTER, priorities: [...PRIORITIES]},
      today: task.date,
      limit: 20,
    });
    expect(views).toEqual([
      {
        task: pick(task, LISTED_FIELDS),
        checklist: [{done: true}, {done: false}],
        stored: true,
      },
    ]);
    expect(query).toHaveBeenCalledTimes(1);
  });

  it('pages open tasks soonest first, then the latest finished', async () => {
    const {addTask, dispatch, resumeAt, titles, page} = await open();
    const [first, second] = [
      await addTask({title: 'Finished last'}),
      await addTask({title: 'Finished first'}),
    ];
    await addTask({title: 'Sooner', date: '2027-01-07'});
    await addTask({title: 'Later', date: '2027-03-01'});
    await dispatch(tickTask(second));
    resumeAt('2027-01-06T13:00:00+01:00');
    await dispatch(tickTask(first));
    const all = ['Sooner', 'Later', 'Finished last', 'Finished first'];
    for (const limit of [1, 2, 3, 4]) {
      expect(await titles('', {}, limit)).toEqual(all.slice(0, limit));
      expect((await page('', {}, limit)).more).toBe(limit < 4);
    }
  });

  it('moves a restored task from the done list to Today', async () => {
    const {addTask, dispatch, resumeAt, read, titles} = await open();
    const id = await addTask({title: 'Tax return'});
    await dispatch(tickTask(id));
    resumeAt('2027-03-01T12:00:00+01:00');
    expect(await titles('tax', {status: 'done'})).toEqual(['Tax return']);
    await dispatch(restoreTask(id));
    expect(await titles('tax', {status: 'done'})).toEqual([]);
    expect(await titles('tax', {status: 'open'})).toEqual(['Tax return']);
    const rows = await read(from => loadCarried(from, '2027-03-01', null, 9));
    expect(carriedOver(rows, '2027-03-01', null)).toMatchObject([
      {task: {id, status: 'open', completedAt: null}},
    ]);
  });

  it('finds a series by its next occurrence, and each finished one', async () => {
    const {addTask, editTask, dispatch, read, found, resumeAt} = await open();
    await addTask({title: 'Walk', repeat: DAILY});
    const [today] = await found('walk');
    const on = date => occurrenceId(today.seriesId, date);
    const listed = async text =>
      (await found(text)).map(task => [task.id, task.status]);
    expect(today.id).toBe(on('2027-01-06'));
    expect(await read(from => findTask(from, today.id))).not.toBeNull();

    await editTask(today.id, {notes: 'In the park'}, 'one', DAILY);
    expect(await listed('walk')).toEqual([[today.id, 'open']]);

    await dispatch(tickTask(today.id));
    await dispatch(removeTask(on('2027-01-07'), 'one'));
    expect(await listed('walk')).toEqual([
      [on('2027-01-08'), 'open'],
      [today.id, 'done'],
    ]);

    await dispatch(removeTask(on('2027-01-10'), 'following'));
    resumeAt('2027-02-01T12:00:00+01:00');
    expect(await listed('')).toEqual([[today.id, 'done']]);
    expect(await listed('walk')).toEqual([
      [on('2027-01-09'), 'open'],
      [today.id, 'done'],
    ]);
  });

  it('finds a finished occurrence by its checklist, and the next unticked', async () => {
    const {addTask, editTask, dispatch, page} = await open();
    const checklist = ['Stretch', 'Run'].map(text => ({
      id: text,
      text,
      done: false,
    }));
    await addTask({title: 'Sport', repeat: DAILY, checklist});
    const [first] = (await page('stretch')).views;
    const ticked = first.checklist.map(item => ({...item, done: true}));
    await editTask(first.task.id, {checklist: ticked}, 'one', DAILY);
    await dispatch(tickTask(first.task.id));
    expect((await page('stretch')).views).toMatchObject([
      {
        task: {date: '2027-01-07', status: 'open'},
        checklist: [{done: false}, {done: false}],
      },
      {
        task: {date: '2027-01-06', status: 'done'},
        checklist: [{done: true}, {done: true}],
      },
    ]);
  });

  it('shows a series once after its following occurrences were edited', async () => {
    const {addTask, editTask, found, resumeAt} = await open();
    await addTask({title: 'Swim', repeat: weeklyOn(3)});
    const [{seriesId}] = await found('swim');
    const third = occurrenceId(seriesId, '2027-01-20');
    await editTask(third, {durationMin: 90}, 'following', weeklyOn(3));
    expect(await found('swim')).toMatchObject([{date: '2027-01-06'}]);
    resumeAt('2027-01-15T12:00:00+01:00');
    expect(await found('swim')).toMatchObject([{id: third, durationMin: 90}]);
  });

  it('agrees with a plain scan after any edits', async () => {
    const word = fc.constantFrom(
      'tea',
      'team',
      'Tür',
      'teambesprechung',
      'a',
      'Haustür',
      'steam',
    );
    const words = fc.array(word, {minLength: 1, maxLength: 2});
    const step = fc.record({
      target: fc.nat(5),
      action: fc.constantFrom('edit', 'tick', 'restore', 'remove'),
      title: words.map(list => list.join(' ')),
      project: fc.nat(2),
      priority: fc.constantFrom(...PRIORITIES),
      date: fc.constantFrom('2027-01-01', '2027-01-06', '2028-05-05'),
    });
    const query = fc.record({
      words: fc.array(word, {maxLength: 2}),
      projects: fc.subarray([0, 1]),
      priorities: fc.subarray([...PRIORITIES]),
      status: fc.constantFrom(null, 'open', 'done'),
    });
    const {addTask, editTask, dispatch, read, found, db} = await open();
    const projects = [
      (await dispatch(createProject('One'))).id,
      (await dispatch(createProject('Two'))).id,
      null,
    ];
    const ids = [];
    const property = fc.asyncProperty(step, query, async (change, asked) => {
      const {target, action, project, ...rest} = change;
      const fields = {...rest, projectId: projects[project]};
      const id = ids[target];
      if (!id) {
        ids[target] = await addTask(fields);
      } else if (action === 'edit') {
        await editTask(id, fields);
      } else if (action === 'remove') {
        await dispatch(removeTask(id, 'one'));
        ids[target] = null;
      } else {
        await dispatch(action === 'tick' ? tickTask(id) : restoreTask(id));
      }

      const {priorities, status} = asked;
      const projectIds = asked.projects.map(at => projects[at]);
      const allows = (list, value) => list.length === 0 || list.includes(value);
      const tasks = await read(from => from.all('task'));
      const has = (task, each, lead) =>
        ` ${foldText(task.title)}`.includes(lead + foldText(each));
      const atStart = task => asked.words.every(each => has(task, each, ' '));
      const matching = tasks.filter(
        task =>
          asked.words.every(each =>
            has(task, each, each.length < 3 ? ' ' : ''),
          ) &&
          allows(projectIds, task.projectId) &&
          allows(priorities, task.priority) &&
          (status ?? task.status) === task.status,
      );
      const filter = {projectIds, priorities, status};
      for (const search of [searchTasks, searchInsideWords]) {
        const expected = matching.filter(
          task => atStart(task) === (search === searchTasks),
        );
        const actual = await found(asked.words.join(' '), filter, 20, search);
        expect(actual).toHaveLength(expected.length);
        expect(actual).toEqual(
          expect.arrayContaining(
            expected.map(task => pick(task, LISTED_FIELDS)),
          ),
        );
      }
      for (const table of ['taskSearch', 'taskRuns']) {
        expect(await db.query(`SELECT COUNT(*) AS n FROM ${table}`)).toEqual([
          {n: tasks.length},
        ]);
      }
    });
    await fc.assert(property, {numRuns: 200});
  });
});
