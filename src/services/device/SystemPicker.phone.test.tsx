// The picker library's own JavaScript for each platform, over its native halves.
import {existsSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';

const LIBRARY = dirname(
  require.resolve('@react-native-community/datetimepicker'),
);
const ANDROID_FILES = readdirSync(LIBRARY).filter(file =>
  file.endsWith('.android.js'),
);

function load(os) {
  jest.resetModules();
  const {Platform, NativeModules} = require('react-native');
  Platform.OS = os;
  const dialog = {open: jest.fn(), dismiss: jest.fn()};
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = dialog;
  }
  // Jest finds only the files for iOS by itself.
  for (const file of os === 'android' ? ANDROID_FILES : []) {
    const path = join(LIBRARY, file.replace('.android.js', ''));
    jest.doMock(path, () => jest.requireActual(join(LIBRARY, file)), {
      virtual: !['.js', '.ios.js'].some(ending => existsSync(path + ending)),
    });
  }

  const {createElement} = require('react');
  const library = require('@testing-library/react-native/pure');
  const {SystemPicker} = require('./SystemPicker');
  const handlers = {onChange: jest.fn(), onDismiss: jest.fn()};
  const picker = (mode, value, more?) =>
    createElement(SystemPicker, {
      mode,
      value,
      label: 'Pick',
      languageTag: 'en-GB',
      twelveHours: false,
      ...handlers,
      ...more,
    });
  return {...library, ...handlers, dialog, picker};
}

const HOUR = 3_600_000;
const CASES = [
  ['time', '00:00', 13.5 * HOUR, '13:30'],
  ['time', '23:55', -23 * HOUR, '00:55'],
  ['date', '2027-03-27', 48 * HOUR, '2027-03-29'],
];
const shownAs = (mode, instant) =>
  new Date(instant)
    .toISOString()
    .slice(...(mode === 'date' ? [0, 10] : [11, 16]));

describe('on iOS', () => {
  test.each(CASES)(
    'the %s picker opens at %s',
    (mode, value, moved, result) => {
      const {render, fireEvent, picker, onChange} = load('ios');
      const view = render(picker(mode, value)).getByLabelText('Pick');
      const {date, timeZoneName} = view.props;
      // The native view takes only a date that differs from its default, 0.
      expect(date).not.toBe(0);
      expect([timeZoneName, shownAs(mode, date)]).toEqual(['UTC', value]);

      fireEvent(view, 'change', {nativeEvent: {timestamp: date + moved}});
      expect(onChange.mock.calls).toEqual([[result]]);
    },
  );
});

describe('on Android', () => {
  test.each(CASES)(
    'the %s dialog opens at %s',
    async (mode, value, moved, result) => {
      const {render, waitFor, picker, dialog, onChange} = load('android');
      dialog.open.mockImplementation(async options => ({
        action: `${mode}SetAction`,
        timestamp: options.value + moved,
      }));
      render(picker(mode, value));
      await waitFor(() => expect(onChange.mock.calls).toEqual([[result]]));
      const [options] = dialog.open.mock.lastCall;
      expect([options.timeZoneName, shownAs(mode, options.value)]).toEqual([
        'UTC',
        value,
      ]);
    },
  );

  test('a redraw does not reopen the dialog, and the newest handler is called', async () => {
    const {render, waitFor, picker, dialog, onDismiss} = load('android');
    let answer;
    dialog.open.mockReturnValue(new Promise(resolve => (answer = resolve)));
    const newest = jest.fn();
    render(picker('time', '08:00')).rerender(
      picker('time', '08:00', {onDismiss: newest}),
    );
    answer({action: 'dismissedAction'});
    await waitFor(() => expect(newest).toHaveBeenCalledTimes(1));
    expect(dialog.open).toHaveBeenCalledTimes(1);
    expect(onDismiss).not.toHaveBeenCalled();
  });
});
