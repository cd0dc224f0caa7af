const {
  test,
  expect,
  NOON,
  onboard,
  resumeAt,
  button,
  block,
  addTask,
  reach,
  reload,
} = require('./support/app');

const PRAYERS = ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'];
const tick = (scope, title) =>
  scope.getByRole('checkbox', {name: `Done: ${title}`});
const heading = (page, name) => page.getByRole('heading', {name});

test('acceptance 1: offline and with no mosque, five blocks say "Calculated"', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByRole('textbox', {name: 'City'}).fill('Berlin');
  await page.getByRole('button', {name: /^Berlin Germany/}).click();
  await context.setOffline(true);
  await button(page, 'Start planning').click();
  for (const prayer of PRAYERS) {
    await expect(
      block(page, prayer).getByText('Calculated', {exact: true}),
    ).toBeVisible();
  }
});

test('acceptance 2: a task 30 minutes after a Maghrib at 18:10 shows at 18:40', async ({
  page,
}) => {
  await onboard(page, {at: '2027-03-15T10:00+01:00'});
  await expect(heading(page, 'Maghrib 18:10')).toBeVisible();
  await button(page, 'Add a task after Maghrib').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Call home');
  await page.getByRole('radio', {name: 'After', exact: true}).click();
  await page.getByRole('textbox', {name: 'Minutes after Maghrib'}).fill('30');
  await button(page, 'Save').click();
  await expect(
    block(page, 'Maghrib').getByRole('button', {name: /^18:40 Call home/}),
  ).toBeVisible();

  await tick(page, 'Call home').click();
  await button(page, 'Undo').click();
  await expect(tick(page, 'Call home')).not.toBeChecked();
  await tick(page, 'Call home').click();
  await reload(page);
  await expect(tick(block(page, 'Maghrib'), 'Call home')).toBeChecked();
});

test('denied GPS asks for a city, and with none Today shows no times', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(page.getByText('Search for your city instead')).toBeVisible();
  await button(page, 'Skip for now').click();
  await expect(
    page.getByText('Choose your location to see prayer times'),
  ).toBeVisible();
  await expect(page.getByText('Fajr')).toHaveCount(0);
});

test('GPS names the place and presets the country’s method', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 30.05, longitude: 31.24});
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(page.getByRole('button', {name: /^Cairo/})).toBeVisible();
  await expect(page.getByText('Egyptian Survey Authority')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({locale: 'de-DE'});

  test('typed coordinates take a decimal comma, and the preview follows the madhab', async ({
    page,
  }) => {
    await page.clock.install({time: new Date(NOON)});
    await page.goto('/');
    await button(page, 'Koordinaten eingeben').click();
    await page.getByRole('textbox', {name: 'Breitengrad'}).fill('152,52');
    await page.getByRole('textbox', {name: 'Längengrad'}).fill('13,405');
    await button(page, 'Diese Koordinaten verwenden').click();
    await expect(page.getByRole('alert')).toContainText('von −90 bis 90');
    await page.getByRole('textbox', {name: 'Breitengrad'}).fill('52,52');
    await button(page, 'Diese Koordinaten verwenden').click();
    await expect(page.getByRole('group', {name: 'Asr 13:52'})).toBeVisible();
    await page.getByRole('radio', {name: 'Hanafitisch'}).click();
    await expect(page.getByRole('group', {name: /^Asr 14:2/})).toBeVisible();
  });
});

test('a place in another zone shows its own times, and names the zone', async ({
  page,
}) => {
  await onboard(page, {city: 'Istanbul', at: '2027-01-15T09:00+01:00'});
  await expect(heading(page, 'Jumu’ah 13:14')).toBeVisible();
  await expect(page.getByText('Times in Istanbul time')).toBeVisible();
});

test('estimated times say so', async ({page}) => {
  await onboard(page, {city: 'Tromsø', at: '2027-06-21T12:00+02:00'});
  await expect(block(page, 'Maghrib').getByText(/estimated/)).toBeVisible();
});

test('the day lasts until Fajr, then rolls over and carries open tasks', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-11T22:00+01:00'});
  await addTask(page, 'Pay the rent', 'Isha');
  await resumeAt(page, '2027-01-12T01:00+01:00');
  await expect(page.getByText('Monday runs until Fajr')).toBeVisible();

  await resumeAt(page, '2027-01-12T07:00+01:00');
  await expect(page.getByText(/^Tue 12 Jan/)).toBeVisible();
  await button(page, 'Fajr status: Mark prayer').click();
  await button(page, '1 carried over').click();
  await button(page, 'Do today: Pay the rent').click();
  await button(page, 'Close').click();
  await expect(tick(block(page, 'Isha'), 'Pay the rent')).toBeVisible();
  await expect(button(page, '1 carried over')).toHaveCount(0);

  await reload(page);
  await expect(button(page, 'Fajr status: On time')).toBeVisible();
  await button(page, 'Previous day').click();
  await expect(button(page, 'Fajr status: Mark prayer')).toBeVisible();
});

test('a row moves to another prayer and to tomorrow', async ({page}) => {
  await onboard(page);
  await addTask(page, 'Groceries');
  await button(page, 'Options for Groceries').click();
  await page.getByRole('radio', {name: /^Isha/}).click();
  await expect(tick(block(page, 'Isha'), 'Groceries')).toBeVisible();
  await button(page, 'Options for Groceries').click();
  await button(page, 'Move to tomorrow').click();
  await expect(tick(page, 'Groceries')).toHaveCount(0);
  await button(page, 'Next day').click();
  await expect(tick(block(page, 'Isha'), 'Groceries')).toBeVisible();
});

test('a ticked carried task stays in sight, and a daily task can be skipped', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-11T09:00+01:00'});
  await addTask(page, 'Mail');
  await addTask(page, 'Walk every day');
  await resumeAt(page, '2027-01-12T09:00+01:00');
  await button(page, '1 carried over').click();
  await tick(page, 'Mail').click();
  await expect(tick(page, 'Mail')).toBeChecked();
  await button(page, 'Close').click();
  await button(page, 'Options for Walk').click();
  await expect(button(page, 'Move to tomorrow')).toHaveCount(0);
  await button(page, 'Skip this time').click();
  await reload(page);
  await expect(heading(page, /^Asr/)).toBeVisible();
  await expect(tick(page, 'Walk')).toHaveCount(0);
  await button(page, 'Previous day').click();
  await expect(tick(page, 'Mail')).toBeChecked();
});

test('resuming shows the running block, and a new day its top', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-11T07:00+01:00'});
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five', 'Six']) {
    await addTask(page, title, 'Fajr');
  }
  await resumeAt(page, '2027-01-11T19:00+01:00');
  await expect(page.getByRole('img', {name: /^Now/})).toBeInViewport();
  await resumeAt(page, '2027-01-12T07:00+01:00');
  await expect(page.getByRole('timer')).toBeInViewport();
});

test('each second changes the countdown and nothing else', async ({page}) => {
  await onboard(page);
  await addTask(page, 'Groceries');
  const changed = await page.evaluate(async () => {
    const pause = ms => new Promise(resolve => setTimeout(resolve, ms));
    await pause(1000);
    const roles = new Set();
    new MutationObserver(records =>
      records.forEach(({target}) =>
        roles.add((target.role ? target : target.parentElement).role),
      ),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    await pause(2500);
    return [...roles];
  });
  expect(changed).toEqual(['timer']);
});

test('a late day is replanned in two taps, and one undo takes it back', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-06T07:00+01:00'});
  await addTask(page, 'Bank', 'Fajr');
  await addTask(page, 'Letters', 'Fajr');
  await resumeAt(page, '2027-01-06T09:30+01:00');
  await expect(page.getByText('Overdue')).toHaveCount(2);
  await button(page, 'Replan').click();
  await expect(
    page.getByRole('checkbox', {name: 'Letters: from 07:30 to 10:00'}),
  ).toBeChecked();
  await button(page, 'Move 2 tasks').click();
  await expect(
    page.getByRole('button', {name: /^10:00 Letters/}),
  ).toBeVisible();
  await expect(page.getByText('Overdue')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(
    page.getByRole('button', {name: /^07:30 Letters.*Overdue/}),
  ).toBeVisible();

  await button(page, 'Options for Letters').click();
  await button(page, 'Do now').click();
  await expect(
    page.getByRole('button', {name: /^09:30 Letters/}),
  ).toBeVisible();
});

test('a double tap on "Do today" or on a sheet’s option does one thing', async ({
  page,
}) => {
  async function doubleTap(target) {
    await target.click({trial: true});
    const {x, y, width, height} = await target.boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(120);
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  await onboard(page, {at: '2027-01-11T09:00+01:00'});
  for (const title of ['One', 'Two', 'Three']) {
    await addTask(page, title);
  }
  await resumeAt(page, '2027-01-12T09:00+01:00');
  await button(page, '3 carried over').click();
  await doubleTap(button(page, 'Do today: Three'));
  await button(page, 'Close').click();
  await expect(button(page, '2 carried over')).toBeVisible();

  await button(page, 'Options for Three').click();
  await doubleTap(button(page, 'Move to Later'));
  await expect(button(page, '1 later')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveCount(0);
});

test('in June, "tomorrow morning" waits for the end of sleep, which onboarding asks for', async ({
  page,
}) => {
  await page.clock.install({time: new Date('2027-06-14T12:00+01:00')});
  await page.goto('/');
  await page.getByRole('textbox', {name: 'City'}).fill('Manchester');
  await page
    .getByRole('button', {name: /^Manchester .*United Kingdom/})
    .click();
  await expect(
    page.getByRole('button', {name: /^Sleep 23:00–06:30/}),
  ).toBeVisible();
  await button(page, 'Start planning').click();
  await addTask(page, 'Call the doctor tomorrow morning for 15 min');
  await button(page, 'Next day').click();
  await expect(
    page.getByRole('button', {name: /^06:30 Call the doctor/}),
  ).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', {name: /^Sleep/}).click();
  await page.getByRole('switch', {name: 'I stay up from Fajr'}).click();
  await reload(page);
  await page.goto('/');
  await button(page, 'Next day').click();
  await expect(
    page.getByRole('button', {name: /^03:5\d Call the doctor/}),
  ).toBeVisible();
});

test('on Monday at 23:00, 00:30 from Isha’s + is 90 minutes ahead', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-11T23:00+01:00'});
  await addTask(page, 'Airport at 00:30', 'Isha');
  await expect(
    block(page, 'Isha').getByRole('button', {name: /^00:30 Airport/}),
  ).toBeVisible();
  await expect(heading(page, 'Before Fajr')).toHaveCount(0);
});

test('scrolled down, the countdown and one + stay in reach', async ({page}) => {
  await page.setViewportSize({width: 390, height: 480});
  await onboard(page, {at: '2027-01-06T07:00+01:00'});
  await (await reach(page, button(page, 'No thanks'))).scrollIntoViewIfNeeded();
  await expect(page.getByRole('timer')).not.toBeInViewport();
  await expect(
    page.getByRole('button', {name: /^Dhuhr in 5:/}),
  ).toBeInViewport();
  await expect(button(page, 'Add a task')).toBeInViewport();
});
