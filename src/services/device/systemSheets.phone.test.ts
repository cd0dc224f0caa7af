// The share sheet and the document picker.
import {eventually} from '../../store/background/testing/eventually';
import {createPhone, setUpPhone} from '../../store/background/testing/phone';

const TITLE = 'Überweisung الإيجار 🏠';

describe.each(['android', 'ios'])('on %s', os => {
  test('acceptance 11: an exported backup fills a new phone', async () => {
    const {phone, app} = await setUpPhone(os);
    await app.addTask('rent', {title: TITLE});
    const settings = app.show('prayerdayplanner://settings');
    await settings.press('button', /^Export/);
    const [file] = await eventually(() => {
      expect(phone.files.shared).toHaveLength(1);
      return phone.files.shared;
    });
    await eventually(() => settings.getByText(new RegExp(file.name)));
    await phone.kill();

    const fresh = createPhone(os);
    fresh.files.picking = file;
    const {show, read} = await fresh.open();
    const onboarding = show();
    await onboarding.press('button', /^Import/);
    await onboarding.press('button', 'Restore');
    await eventually(async () =>
      expect(await read(each => each.all('task'))).toMatchObject([
        {title: TITLE},
      ]),
    );
    expect(fresh.files.disk.size).toBe(0);
  });

  test('bytes that are not UTF-8 are read leniently, and a cancelled pick is no failure', async () => {
    const {phone} = await setUpPhone(os);
    const {pickTextFile} = require('./files');
    expect(await pickTextFile(1000)).toBe('cancelled');

    phone.files.picking = {
      name: 'a.csv',
      bytes: Buffer.from('März;1', 'latin1'),
    };
    expect(await pickTextFile(1000)).toEqual({
      name: 'a.csv',
      text: 'M\uFFFDrz;1',
    });
    expect(await pickTextFile(3)).toBe('tooLarge');
  });
});

test('on iOS, leaving the share sheet is not an export', async () => {
  const {phone} = await setUpPhone('ios');
  phone.files.sharing = false;
  const file = {name: 'a.json', mimeType: 'application/json', text: '{}'};
  expect(await require('./files').saveTextFile(file)).toBe(false);
});
