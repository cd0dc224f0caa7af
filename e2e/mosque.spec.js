const {randomUUID} = require('node:crypto');
const {
  test,
  expect,
  NOON,
  onboard,
  resumeAt,
  button,
  block,
  openMore,
  reload,
  field,
} = require('./support/app');
const {PASSWORD} = require('./support/account');
const {buyPremium} = require('./support/premium');

const UNAVAILABLE = 'Calculated – mosque times unavailable';
const unique = () => randomUUID().slice(0, 8);

const dayOf = (date, asrIqama = '14:15') => ({
  date,
  fajr: {adhan: '06:10', iqama: '06:45'},
  dhuhr: {adhan: '12:15', jamaa: '12:45', iqama: '12:50'},
  asr: {adhan: '13:55', iqama: asrIqama},
  maghrib: {adhan: '16:12'},
  isha: {adhan: '18:10', iqama: '19:30'},
  jumuah: ['12:30', '13:10'],
});

async function newAccount(request) {
  const email = `${unique()}@example.org`;
  const reply = await request.post('/auth/signup', {
    data: {email, password: PASSWORD},
  });
  const {token} = await reply.json();
  return {email, headers: {Authorization: `Bearer ${token}`}};
}

/** A mosque in Berlin that has published 6 to 8 January. */
async function newMosque(request) {
  const {headers, email} = await newAccount(request);
  const name = `Mosque ${unique()}`;
  const data = {
    name,
    city: 'Berlin',
    lat: 52.5,
    lng: 13.4,
    timeZone: 'Europe/Berlin',
  };
  const {id} = await (await request.post('/mosques', {headers, data})).json();
  const publish = async (...days) =>
    expect(
      await request.put(`/mosques/${id}/days`, {headers, data: {days}}),
    ).toBeOK();
  await publish(...['06', '07', '08'].map(day => dayOf(`2027-01-${day}`)));
  return {id, name, email, publish};
}

async function follow(page, name) {
  await button(page, 'Find your mosque').click();
  await field(page, 'Mosque name or city').fill(name);
  await page
    .getByRole('button', {name: `${name} Berlin · last published`})
    .click();
  await expect(page.getByText(/are on this device/)).toBeVisible();
}

test('acceptance 6: mosque times show, and calculated ones where none are cached', async ({
  page,
  context,
  request,
}) => {
  const {name} = await newMosque(request);
  await page.clock.install({time: new Date(NOON)});
  await page.goto('/');
  await field(page, 'City').fill('Berlin');
  await page
    .getByRole('button', {name: /^Berlin /})
    .first()
    .click();
  await follow(page, name);
  await button(page, 'Start planning').click();

  const dhuhr = block(page, 'Dhuhr').first();
  await expect(dhuhr).toContainText('Dhuhr 12:15');
  await expect(dhuhr).toContainText('Jamaa 12:45 · Iqama 12:50');
  await expect(page.getByText('Mosque', {exact: true})).toHaveCount(5);

  await context.setOffline(true);
  await resumeAt(page, NOON);
  await button(page, 'Next day').click();
  await button(page, 'Next day').click();
  await expect(dhuhr).toContainText('Starts at 12:30, 13:10');
  await button(page, 'Next day').click();
  await expect(page.getByText(UNAVAILABLE)).toHaveCount(5);
  await expect(dhuhr).not.toContainText('Iqama');
});

test('a republished time shows on the next online opening', async ({
  page,
  context,
  request,
}) => {
  const {name, publish} = await newMosque(request);
  await onboard(page);
  await page.getByRole('button', {name: /^Location: /}).click();
  await context.setOffline(true);
  await button(page, 'Find your mosque').click();
  await field(page, 'Mosque name or city').fill(name);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await context.setOffline(false);
  await button(page, 'Close').click();
  await follow(page, name);
  await button(page, 'Back').click();
  await expect(block(page, 'Asr').first()).toContainText('Iqama 14:15');

  await publish(dayOf('2027-01-06', '14:40'));
  await resumeAt(page, NOON);
  await expect(block(page, 'Asr').first()).toContainText('Iqama 14:40');
});

test('the calendar labels the days past the timetable', async ({
  page,
  request,
}) => {
  const {name} = await newMosque(request);
  await onboard(page);
  await page.getByRole('button', {name: /^Location: /}).click();
  await follow(page, name);
  await button(page, 'Back').click();
  await buyPremium(page);
  await openMore(page, 'Calendar');
  await page.getByRole('radio', {name: 'Week'}).click();
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
});

async function signInToPublish(page, email) {
  await onboard(page);
  await openMore(page, 'Settings');
  await page.getByRole('button', {name: 'Publish a mosque’s times'}).click();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await button(page, 'Sign in').click();
}

const dayRow = (page, day) =>
  page.getByRole('button', {name: new RegExp(`^\\w+,? ${day} Jan,`)});

test('an admin adds a mosque, fills a month, corrects it and publishes', async ({
  page,
  context,
  request,
}) => {
  const name = `Mosque ${unique()}`;
  await signInToPublish(page, (await newAccount(request)).email);
  await button(page, 'Add a mosque').click();
  await field(page, 'Name of the mosque').fill(name);
  await field(page, 'City').fill('Berlin');
  await page
    .getByRole('button', {name: /^Berlin /})
    .first()
    .click();
  await button(page, 'Create mosque').click();

  await button(page, 'Start from calculated').click();
  await button(page, 'Fill in the adhans').click();
  await button(page, 'Fill by rule').click();
  await page.getByRole('checkbox', {name: 'Dhuhr'}).click();
  await field(page, 'Rule').fill('adhan + 10; 12:45 from the 5th');
  await button(page, 'Fill Dhuhr iqama').click();
  await button(page, 'Done').click();
  await expect(dayRow(page, 1)).toContainText('12:21');
  await expect(dayRow(page, 5)).toContainText('12:45');

  await button(page, 'Import a sheet').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose an Excel or CSV file').click();
  await (
    await choosing
  ).setFiles({
    name: 'iqama.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      '\uFEFFTag;Fajr Iqama;Asr Iqama\r\n6;6.45;2.15\r\n7;";1.15\r\n32;";2.15',
    ),
  });
  await expect(page.getByText('“32” is not a date that exists')).toBeVisible();
  await button(page, 'Put 2 days in the table').click();

  await dayRow(page, 9).click();
  await field(page, 'Isha adhan').fill('9:1');
  await reload(page);
  await button(page, 'Check and publish').click();
  await expect(page.getByRole('alert')).toContainText(
    '2 times cannot be right',
  );
  await page
    .getByRole('button', {name: 'Asr iqama 13:15 is before the adhan'})
    .click();
  await field(page, 'Asr iqama').fill('+20');
  await button(page, 'Done').click();
  await dayRow(page, 9).click();
  await expect(field(page, 'Isha adhan')).toHaveValue('9:1');
  await field(page, 'Isha adhan').fill('9:10');
  await button(page, 'Done').click();

  await button(page, 'Check and publish').click();
  await expect(
    page.getByRole('button', {name: '21:10 is far from the calculated'}),
  ).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Publish as typed').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await context.setOffline(false);
  await button(page, 'Publish as typed').click();
  await expect(page.getByText('All of this is published.')).toBeVisible();

  const [{id}] = await (
    await request.get('/mosques', {params: {q: name}})
  ).json();
  const days = await (
    await request.get(`/mosques/${id}/days?month=2027-01`)
  ).json();
  expect(days).toHaveLength(31);
  expect(days[5].times).toMatchObject({
    fajr: {iqama: '06:45'},
    dhuhr: {adhan: '12:13', iqama: '12:45'},
    asr: {adhan: '13:52', iqama: '14:15'},
  });
  expect(days[8].times.isha).toEqual({adhan: '21:10'});
});

test('an admin undoes a paste, and hands the mosque to another', async ({
  page,
  request,
}) => {
  const {email} = await newMosque(request);
  const other = await newAccount(request);
  await signInToPublish(page, email);
  await button(page, 'Timetable').click();
  await button(page, 'Import a sheet').click();
  await field(page, 'Or paste the cells').fill(
    '06/01/2027\t6:11\t8:15\t12:14\t1:53\t4:09\t6:08',
  );
  await button(page, 'Columns are right: Put 1 day in the table').click();
  await expect(dayRow(page, 6)).toContainText('13:53');
  await button(page, 'Undo').click();
  await expect(dayRow(page, 6)).toContainText('13:55');
  await expect(page.getByText('All of this is published.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Details and admins').click();
  await field(page, 'New admin’s email').fill(other.email);
  await button(page, 'Add admin').click();
  await expect(page.getByRole('button', {name: other.email})).toBeVisible();
  await page.getByRole('button', {name: email}).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('You manage no mosque yet')).toBeVisible();
  const theirs = await request.get('/my/mosques', {headers: other.headers});
  expect(await theirs.json()).toHaveLength(1);
});

test('an admin withdraws a wrong day, and then removes the mosque', async ({
  page,
  request,
}) => {
  const {id, email} = await newMosque(request);
  const days = () => request.get(`/mosques/${id}/days?month=2027-01`);
  await signInToPublish(page, email);
  await button(page, 'Timetable').click();
  await dayRow(page, 7).click();
  await button(page, 'Clear this day').click();
  await button(page, 'Check and publish').click();
  await expect(page.getByText('1 cleared day is withdrawn.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByText('All of this is published.')).toBeVisible();
  expect(await (await days()).json()).toHaveLength(2);

  await button(page, 'Back').click();
  await button(page, 'Details and admins').click();
  await button(page, 'Remove this mosque').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('You manage no mosque yet')).toBeVisible();
  expect((await days()).status()).toBe(404);
});
