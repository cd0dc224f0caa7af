import {blankDraft} from '../domain/tasks/draft';
import {openEditor} from '../domain/tasks/editorState';
import {weeklyOn} from '../model/repeat';
import {memoryStorage} from '../store/testing/openPlanner';
import {DRAFTS_KEY, NEW_TASK, openDrafts} from './drafts';

const VERSION_1_DRAFT = {
  title: 'Halaqa',
  notes: 'Bring the book',
  date: '2027-01-08',
  anchorPrayer: 'maghrib',
  anchorMode: 'offset',
  offsetMin: 20,
  fixedTime: null,
  durationMin: 45,
  priority: 'high',
  recurrence: 'weekly',
  projectId: 'mosque',
  assigneeId: null,
  checklist: [{id: 'a', text: 'Dates', done: true}],
};
const VERSION_1_STATE = {
  id: 'task',
  isNew: true,
  opened: {...VERSION_1_DRAFT, title: '', recurrence: 'none'},
  draft: VERSION_1_DRAFT,
  ignored: ['Friday'],
  nextItem: 'Wat',
  invalid: {offsetMin: '999', durationMin: null},
};

async function reopened(text) {
  const storage = memoryStorage();
  await storage.setItem(DRAFTS_KEY, text);
  return (await openDrafts(storage)).get(NEW_TASK);
}

test('a draft comes back after a kill, until it is forgotten', async () => {
  const storage = memoryStorage();
  const state = openEditor('id', true, blankDraft('2027-01-06', 'asr'), 5);
  const drafts = await openDrafts(storage);
  const afterKill = async () => {
    await new Promise(resolve => setTimeout(resolve));
    return (await openDrafts(storage)).get(NEW_TASK);
  };
  drafts.set(NEW_TASK, state);
  expect(await afterKill()).toEqual(state);
  drafts.set(NEW_TASK, null);
  expect(await afterKill()).toBeUndefined();
});

test('a draft of version 1 opens whole', async () => {
  const kept = {...VERSION_1_DRAFT};
  delete kept.recurrence;
  expect(
    await reopened(JSON.stringify([[NEW_TASK, VERSION_1_STATE]])),
  ).toMatchObject({
    ...VERSION_1_STATE,
    opened: {title: '', repeat: null},
    draft: {...kept, repeat: weeklyOn(5), anchorPoint: 'adhan', later: false},
  });
});

test('a value that cannot be read loses no text', async () => {
  const draft = {...VERSION_1_DRAFT, anchorMode: 'of a later version'};
  const drafts = [[NEW_TASK, {...VERSION_1_STATE, draft}]];
  expect(await reopened(JSON.stringify({version: 9, drafts}))).toMatchObject({
    draft: {title: 'Halaqa', notes: 'Bring the book', anchorMode: 'window'},
    nextItem: 'Wat',
  });
});

test('a cut-off store comes back as notes', async () => {
  const text = JSON.stringify([[NEW_TASK, VERSION_1_STATE]]).slice(0, -40);
  expect((await reopened(text)).draft.notes).toContain('Bring the book');
});
