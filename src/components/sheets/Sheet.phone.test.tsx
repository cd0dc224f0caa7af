import {act, fireEvent, screen} from '@testing-library/react-native';
import {Component, useState} from 'react';
import {BackHandler, Text} from 'react-native';
import {openPlanner} from '../../store/testing/openPlanner';
import {saveFailed} from '../../store/write';
import {SLIDE_MS} from '../../theme/motion';
import {Button} from '../basics/Button';
import {TextField} from '../forms/TextField';
import {Screen} from '../layout/Screen';
import {countRenders, showOnPhone} from '../testing/showOnPhone';
import {ConfirmSheet} from './ConfirmSheet';
import {Sheet} from './Sheet';

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const headings = () =>
  screen.getAllByRole('heading').map(each => each.props.children);
const slide = () => act(() => new Promise(done => setTimeout(done, SLIDE_MS)));

function Entry() {
  const [open, setOpen] = useState(true);
  const [asking, setAsking] = useState(false);
  const [note, setNote] = useState('');
  return (
    <Screen title="Time">
      {open && (
        <Sheet title="Entry" onClose={() => setOpen(false)}>
          <TextField label="Note" value={note} onChangeText={setNote} />
          <Button label="Delete" onPress={() => setAsking(true)} />
          {asking && (
            <ConfirmSheet
              title="Sure?"
              confirmLabel="Yes"
              onConfirm={() => setOpen(false)}
              onClose={() => setAsking(false)}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

async function showEntry() {
  const app = await openPlanner();
  return {app, navigation: await showOnPhone(app, {Entry, Other: () => null})};
}

test('a sheet opens from a sheet and both close together, with no Modal', async () => {
  await showEntry();
  press('Delete');
  expect(headings()).toEqual(['Sure?']);
  expect(JSON.stringify(screen.toJSON(), ['type', 'children'])).not.toMatch(
    /Modal/,
  );
  press('Yes');
  expect(headings()).toEqual(['Time']);
  await slide();
  expect(
    screen.queryByText(/Entry|Sure/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('Android’s back closes only the top sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await showEntry();
  press('Delete');
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(headings()).toEqual(['Entry']);
});

test('a field in a sheet is never given its old text after a key', async () => {
  await showEntry();
  const values = [];
  for (const text of ['a', 'ab']) {
    const renders = await countRenders(() =>
      fireEvent.changeText(screen.getByLabelText('Note'), text),
    );
    const fields = renders.of('TextField');
    expect(fields[0].value).not.toBe(text);
    values.push(...new Set(renders.of('TextInput').map(props => props.value)));
  }
  expect(values).toEqual(['a', 'ab']);
});

test('a sheet waits out of sight while its screen is under another', async () => {
  const {navigation} = await showEntry();
  await act(async () => navigation.navigate('Other'));
  expect(screen.queryByText('Entry')).toBeNull();
  await act(async () => navigation.goBack());
  expect(headings()).toEqual(['Entry']);
});

test('an error shows once, in the sheet on top and then on the screen', async () => {
  const {app} = await showEntry();
  const shown = () =>
    screen.getAllByRole('alert', {includeHiddenElements: true});
  await act(async () => app.dispatch(saveFailed()));
  expect(shown()).toEqual([screen.getByRole('alert')]);
  press('Close');
  expect(shown()).toEqual([screen.getByRole('alert')]);
});

test('a failed render in a sheet reaches the guard of its screen', async () => {
  class Guard extends Component {
    state = {};
    static getDerivedStateFromError = error => ({error});
    render = () =>
      this.state.error ? <Text>{this.state.error.message}</Text> : <Broken />;
  }
  const Thrower = () => {
    throw new Error('broken');
  };
  const Broken = () => (
    <Sheet title="Entry" onClose={() => {}}>
      <Thrower />
    </Sheet>
  );
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await showOnPhone(await openPlanner(), {Guard});
  logged.mockRestore();
  expect(screen.getByText('broken')).toBeTruthy();
});
