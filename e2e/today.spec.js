const {
  test,
  expect,
  NOON,
  onboard,
  resumeAt,
  button,
  block,
  addTask,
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
  await page.getByRole('radio', {name: 'After prayer'}).click();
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
  await expect(heading(page, 'Dhuhr 13:14')).toBeVisible();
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
  await page.getByRole('radio', {name: 'On time'}).click();
  await button(page, 'Do today: Pay the rent').click();
  await expect(tick(block(page, 'Isha'), 'Pay the rent')).toBeVisible();
  await expect(block(page, 'Carried over')).toHaveCount(0);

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
  await tick(block(page, 'Carried over'), 'Mail').click();
  await button(page, 'Options for Walk').click();
  await expect(button(page, 'Move to tomorrow')).toHaveCount(0);
  await button(page, 'Skip this time').click();
  await reload(page);
  await expect(tick(block(page, 'Carried over'), 'Mail')).toBeChecked();
  await expect(tick(page, 'Walk')).toHaveCount(0);
});

test('resuming shows the running block, and a new day its top', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-11T07:00+01:00'});
  for (const title of ['One', 'Two', 'Three', 'Four']) {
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
