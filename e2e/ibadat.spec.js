const {
  test,
  expect,
  onboard,
  resumeAt,
  button,
  block,
  openTab,
  openMore,
  reach,
  reload,
} = require('./support/app');

const card = (page, name) => page.getByRole('group', {name, exact: true});
const day = (scope, name) => scope.getByRole('checkbox', {name});
const evening = date => `2027-01-${String(date).padStart(2, '0')}T21:00+01:00`;

async function addWitr(page) {
  await openTab(page, 'Ibadat');
  await page.getByRole('button', {name: /^Witr/}).click();
  await expect(card(page, 'Witr')).toContainText('0 days');
}

async function tickOn(page, date) {
  await resumeAt(page, evening(date));
  await expect(day(page, new RegExp(` ${date - 1} January`))).toBeVisible();
  await expect(day(page, new RegExp(` ${date} January`))).toBeHidden();
  await day(page, 'Done today: Witr').click();
  await expect(day(page, 'Done today: Witr')).toBeChecked();
}

test('acceptance 4: making up yesterday turns a 5-day streak into 6 days', async ({
  page,
}) => {
  await onboard(page);
  await addWitr(page);
  for (const date of [6, 7, 8, 9, 10]) {
    await tickOn(page, date);
  }
  const witr = card(page, 'Witr');
  await expect(witr).toContainText('5 days');
  await resumeAt(page, evening(12));
  await expect(witr).toContainText('keep your 5-day streak');

  await day(witr, '11 January 2027: Missed').click();
  await expect(witr).toContainText('6 days');
  await reload(page);
  await expect(witr).toContainText('6 days');
  await expect(day(witr, '11 January 2027: Made up')).toBeChecked();

  await openTab(page, 'Today');
  await expect(
    await reach(page, block(page, 'Isha').getByText('6-day streak')),
  ).toBeVisible();
  await day(block(page, 'Isha'), 'Done: Witr').click();
  await expect(page.getByRole('status')).toHaveText(
    'Badge earned: 7 days of Witr',
  );
  await openMore(page, 'Badges');
  await expect(
    page.getByRole('img', {name: '7 days, earned on 12 Jan 2027'}),
  ).toBeVisible();
  await expect(page.getByRole('img', {name: /not earned yet/})).toHaveCount(3);
});

test('a new practice’s past 7 days can be logged, and no earlier one', async ({
  page,
}) => {
  await onboard(page);
  await addWitr(page);
  await card(page, 'Witr').getByRole('button').click();
  await expect(page.getByRole('heading', {name: 'History'})).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(8);
  await expect(page.getByRole('img', {name: '29 December 2026'})).toBeVisible();
  await day(page, '30 December 2026: Not logged').click();
  await expect(day(page, '30 December 2026: Made up')).toBeChecked();
  await button(page, 'Earlier weeks').click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('witr ticked on Tuesday at 00:20 is logged for Monday', async ({page}) => {
  await onboard(page, {at: evening(11)});
  await addWitr(page);
  await openTab(page, 'Today');
  await resumeAt(page, '2027-01-12T00:20+01:00');
  await expect(page.getByText('It is past midnight')).toBeVisible();
  await day(block(page, 'Isha'), 'Done: Witr').click();
  await expect(block(page, 'Isha').getByText('1-day streak')).toBeVisible();
  await resumeAt(page, '2027-01-12T07:00+01:00');
  await openTab(page, 'Ibadat');
  await expect(day(page, /Monday,? 11 January 2027: Done/)).toBeChecked();
  await expect(day(page, 'Done today: Witr')).not.toBeChecked();
});

test('a pause excuses its days and keeps the streak', async ({page}) => {
  await onboard(page);
  await addWitr(page);
  await tickOn(page, 6);
  await resumeAt(page, evening(8));
  await page.getByRole('button', {name: /^Take a pause/}).click();
  await day(page, 'Yesterday').click();
  await button(page, 'Start pause').click();
  await resumeAt(page, evening(10));
  await expect(day(page, 'Excused')).toHaveCount(3);
  await button(page, 'End pause').click();
  await expect(button(page, 'End pause')).toBeHidden();
  await tickOn(page, 11);
  await expect(card(page, 'Witr')).toContainText('2 days');
  await expect(day(page, 'Missed')).toHaveCount(0);
});

test('a pause on the wrong day is corrected, and then deleted', async ({
  page,
}) => {
  await onboard(page);
  await addWitr(page);
  await resumeAt(page, evening(10));
  await page.getByRole('button', {name: /^Take a pause/}).click();
  await day(page, 'Thu 7 Jan').click();
  await button(page, 'Start pause').click();
  await expect(day(page, 'Excused')).toHaveCount(3);

  async function openPause() {
    await page.getByRole('button', {name: /^Your pauses/}).click();
    await page.getByRole('button', {name: /^Since/}).click();
  }
  async function pickFirstDay(date) {
    await page.getByRole('button', {name: /^First day/}).click();
    await page.getByRole('textbox', {name: 'First day'}).fill(date);
    await button(page, 'Done').click();
  }
  await openPause();
  await pickFirstDay('2027-01-20');
  await expect(page.getByText('Choose today or an earlier day.')).toBeVisible();
  await pickFirstDay('2027-01-09');
  await button(page, 'Save').click();
  await expect(day(page, 'Excused')).toHaveCount(1);
  await openPause();
  await button(page, 'Delete pause').click();
  await expect(day(page, 'Excused')).toHaveCount(0);
  await expect(page.getByText('Pause deleted')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(day(page, 'Excused')).toHaveCount(1);
});

test('a practice keeps to its weekdays, before a moment', async ({page}) => {
  await onboard(page);
  await openTab(page, 'Ibadat');
  await button(page, 'Add a practice').click();
  await button(page, 'Sunnah fast').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Dua');
  await page.getByRole('radio', {name: /^Fajr/}).click();
  await page.getByRole('radio', {name: 'Before'}).click();
  await page.getByRole('radio', {name: 'Sunrise'}).click();
  await page.getByRole('textbox', {name: 'Minutes before sunrise'}).fill('20');
  await day(page, 'Saturday').click();
  await button(page, 'Save').click();
  const dua = card(page, 'Dua');
  await expect(dua).toContainText('Mon, Thu, Sat · 20 min before sunrise');
  await expect(day(dua, 'Done today')).toBeHidden();
  await expect(dua.getByRole('checkbox')).toHaveCount(3);
});

test('a practice is checked, saved once, edited, stopped and deleted', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Ibadat');
  await button(page, 'Add a practice').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give the practice a name.');
  await page.getByRole('textbox', {name: 'Name'}).fill(' Salawat ');
  await page.getByRole('radio', {name: /^Asr/}).click();
  const offset = page.getByRole('textbox', {name: 'Minutes after Asr'});
  await offset.fill('241');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('from 0 to 240');
  await offset.fill('40');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').dblclick();
  await openTab(page, 'Ibadat');
  await expect(card(page, 'Salawat')).toHaveCount(1);

  await openTab(page, 'Today');
  await block(page, 'Asr')
    .getByRole('button', {name: /^14:32 Salawat/})
    .click();
  await button(page, 'Edit practice').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Discarded');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit practice').click();
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Current streak · Stopped')).toBeVisible();
  await button(page, 'Back').click();
  await expect(block(page, 'Asr').getByText('Salawat')).toBeHidden();

  await openTab(page, 'Ibadat');
  await page.getByRole('button', {name: /^Salawat/}).click();
  await button(page, 'Edit practice').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Small deeds, done steadily')).toBeVisible();
  await page.goto('/practice/unknown');
  await expect(page.getByText('no longer exists')).toBeVisible();
});
