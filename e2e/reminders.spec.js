const {
  test,
  expect,
  onboard,
  resumeAt,
  button,
  openMore,
} = require('./support/app');
const {recordNotifications} = require('./support/notifications');

const titles = page => page.evaluate(() => window.shown.map(one => one.title));
const questions = page => page.evaluate(() => window.questions);
const toggle = (page, name) => page.getByRole('switch', {name});

async function runUntil(page, at) {
  // Reminders are set once the screens have been quiet for a moment.
  await page.waitForTimeout(2000);
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(at) - now);
}

test('Munich’s Isha after midnight is followed by the evening’s review', async ({
  page,
}) => {
  await recordNotifications(page, {permission: 'granted'});
  await onboard(page, {city: 'Munich', at: '2027-06-22T00:05+02:00'});
  await runUntil(page, '2027-06-22T00:15+02:00');
  expect(await titles(page)).toEqual([
    expect.stringMatching(/^Isha 00:1[123]$/),
  ]);
  await runUntil(page, '2027-06-22T00:45+02:00');
  expect((await titles(page)).slice(1)).toEqual(['Evening review']);

  await resumeAt(page, '2027-06-22T08:00+02:00');
  await page.evaluate(() => window.shown[1].onclick());
  await expect(
    page.getByRole('heading', {name: 'Evening review'}),
  ).toBeVisible();
  await expect(page.getByText(/Monday,? 21 June 2027/)).toBeVisible();
});

test('Istanbul’s Dhuhr is announced at 10:14 UTC on a device in Berlin', async ({
  page,
}) => {
  await recordNotifications(page, {permission: 'granted'});
  await onboard(page, {city: 'Istanbul', at: '2027-01-15T10:05Z'});
  await runUntil(page, '2027-01-15T10:13:30Z');
  expect(await titles(page)).toEqual([]);
  await runUntil(page, '2027-01-15T10:14:05Z');
  expect(await titles(page)).toEqual(['Jumu’ah 13:14']);
});

test('permission is asked for only when the user turns reminders on', async ({
  page,
}) => {
  await recordNotifications(page, {permission: 'default'});
  await onboard(page);
  await expect(page.getByText('A reminder at each adhan?')).toBeVisible();
  expect(await questions(page)).toBe(0);
  await button(page, 'Turn on').click();
  await expect(page.getByText('A reminder at each adhan?')).toBeHidden();
  expect(await questions(page)).toBe(1);
  await runUntil(page, '2027-01-06T13:53+01:00');
  expect(await titles(page)).toEqual(['Asr 13:52']);

  await openMore(page, 'Settings');
  await toggle(page, 'Prayer reminders').click();
  await expect(toggle(page, 'Review reminder')).toBeChecked();
  await runUntil(page, '2027-01-06T16:12+01:00');
  expect(await titles(page)).toEqual(['Asr 13:52']);
});

test('a refusal disables the reminders, and Settings says why', async ({
  page,
}) => {
  await recordNotifications(page, {permission: 'default', answer: 'denied'});
  await onboard(page);
  await openMore(page, 'Settings');
  await toggle(page, 'Prayer reminders').click();
  await expect(page.getByRole('alert')).toContainText('Reminders are off');
  await expect(toggle(page, 'Prayer reminders')).toBeDisabled();
  await expect(toggle(page, 'Prayer reminders')).not.toBeChecked();
  await runUntil(page, '2027-01-06T13:53+01:00');
  expect(await titles(page)).toEqual([]);
});

test('a prayer’s reminder can come early, and one more before its end', async ({
  page,
}) => {
  await recordNotifications(page, {permission: 'granted'});
  await onboard(page);
  await openMore(page, 'Settings');
  await button(page, /^Asr At the adhan/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', {name: 'Minutes before'}).fill('500');
  await expect(button(sheet, 'Save')).toBeDisabled();
  await sheet.getByRole('textbox', {name: 'Minutes before'}).fill('10');
  await button(sheet, 'Save').click();
  await expect(button(page, /^Asr 10 min before the adhan/)).toBeVisible();
  await expect(button(page, /^Maghrib At the adhan/)).toBeVisible();
  await button(page, /^Before an unmarked prayer ends/).click();
  await page.getByRole('radio', {name: '20 min before'}).click();

  await runUntil(page, '2027-01-06T13:33+01:00');
  await runUntil(page, '2027-01-06T13:43+01:00');
  expect(await titles(page)).toEqual(['Dhuhr is not marked yet', 'Asr 13:52']);
});
