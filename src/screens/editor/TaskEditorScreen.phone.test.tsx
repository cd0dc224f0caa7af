import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, Text} from 'react-native';
import {
  countRenders,
  settle,
  showOnPhone,
} from '../../components/testing/showOnPhone';
import {DAILY} from '../../model/repeat';
import {openDrafts} from '../../services/drafts';
import {memoryStorage, openPlanner} from '../../store/testing/openPlanner';
import {TaskEditorScreen} from './TaskEditorScreen';

const FIELDS = [
  'TaskForm',
  'TitleInput',
  'PrayerField',
  'ModeField',
  'TimeAndDuration',
  'PreviewCard',
  'Timeline',
  'DateChips',
  'ProjectField',
  'RepeatField',
  'ReminderField',
  'PriorityField',
  'AssigneeField',
  'Checklist',
  'Row',
  'NextItemField',
  'NotesField',
];
const itemsOf = length =>
  Array.from({length}, (_, at) => ({
    id: `item${at}`,
    text: `Thing ${at}`,
    done: false,
  }));

/** Opens a new task or, given its fields, a saved one. */
async function openEditor(fields?) {
  const drafts = await openDrafts(memoryStorage());
  const planner = await openPlanner({extend: () => ({drafts})});
  const id = fields && (await planner.addTask({title: 'Pack', ...fields}));
  const taskId = fields?.repeat ? `${id}@2027-01-06` : id;
  await showOnPhone(
    planner,
    {TaskEditor: TaskEditorScreen, Home: () => <Text>Home</Text>},
    {taskId},
  );
  await settle();
}

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** The fields that a key draws again, once the form has been changed before. */
async function drawnBy(label, text) {
  await countRenders(() => type(label, text.slice(0, -1)));
  const {all} = await countRenders(() => type(label, text));
  return all.map(each => each.name).filter(name => FIELDS.includes(name));
}

test('a key draws its own field again, and no other', async () => {
  await openEditor({checklist: itemsOf(3), repeat: DAILY});
  expect(await drawnBy('Title', 'Pack up')).toEqual(['TitleInput']);
  expect(await drawnBy('Notes', 'Soon')).toEqual(['NotesField']);
  expect(await drawnBy('Item 2', 'Socks')).toEqual(['Row']);
  expect(await drawnBy('Add item', 'Tea')).toEqual(['NextItemField']);
});

test('a key in a new title draws only the fields whose values it changes', async () => {
  await openEditor();
  expect(await drawnBy('Title', 'Daily after Asr call mum')).toEqual([
    'TitleInput',
  ]);
  const drawn = await drawnBy('Title', 'Call after Asr');
  expect(drawn).toContain('PrayerField');
  expect(drawn).not.toContain('NotesField');
});

test('a checklist of 200 draws no more rows than one of 40, and follows the scroll', async () => {
  const drawn = () => screen.queryAllByLabelText(/^Item \d+$/).length;
  await openEditor({checklist: itemsOf(40)});
  const few = drawn();
  screen.unmount();
  await openEditor({checklist: itemsOf(200)});
  expect([drawn(), few < 40]).toEqual([few, true]);
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], {
    nativeEvent: {contentOffset: {y: 8500}},
  });
  expect(screen.getByLabelText('Item 200')).toBeTruthy();
  expect(screen.queryByLabelText('Item 1')).toBeNull();
});
