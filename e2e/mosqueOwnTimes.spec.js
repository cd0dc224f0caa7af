const {readFileSync} = require('node:fs');
const {
  test,
  expect,
  NOON,
  onboard,
  button,
  block,
  openMore,
  resumeAt,
  reload,
  field,
  row,
} = require('./support/app');
const {exportBackup} = require('./support/backup');

require('tsx/cjs');
const {
  rowsXml,
  workbookOf,
} = require('../src/domain/timetable/testing/workbooks');

const head = (page, prayer) => block(page, prayer).first();

async function openOwnTimes(page) {
  await row(page, /^Location: /).click();
  await row(page, /^(Set the times yourself|Your own times)/).click();
}

async function backToToday(page) {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

test('own iqama times are set in onboarding after an empty search, and are in the backup', async ({
  page,
}) => {
  const searches = [];
  page.on(
    'request',
    request =>
      request.url().includes('/mosques') &&
      searches.push(new URL(request.url()).search),
  );
  await page.clock.install({time: new Date(NOON)});
  await page.goto('/');
  await field(page, 'City').fill('Berlin');
  await row(page, /^Berlin /)
    .first()
    .click();
  await button(page, 'Find your mosque').click();
  await page.clock.runFor(1000);
  await field(page, 'Mosque name or city').fill('Nowhere');
  await expect(page.getByText('No mosque matches')).toBeVisible();
  await button(page, 'Set the times yourself').click();

  await field(page, 'Dhuhr iqama').fill('13:30');
  await field(page, 'Asr iqama').fill('soon');
  await field(page, 'Jumu’ah').fill('12:30, 13:15');
  await button(page, 'Save').click();
  await expect(field(page, 'Asr iqama')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await field(page, 'Asr iqama').fill('Asr + 5');
  await expect(page.getByText('Adhan today 13:52, iqama 13:57')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', {name: '13:15'})).toBeVisible();
  await button(page, 'Start planning').click();

  await expect(head(page, 'Dhuhr')).toContainText('Iqama 13:30');
  await expect(head(page, 'Dhuhr')).toContainText('Calculated');
  await reload(page);
  await expect(head(page, 'Asr')).toContainText('Iqama 13:57');
  await openMore(page, 'Settings');
  expect(JSON.stringify(await exportBackup(page))).toContain('Asr + 5');
  expect(searches).toEqual(['?q=Nowhere']);
});

test('an Excel sheet is imported, corrected in the table, and its end is announced', async ({
  page,
}) => {
  const day = (date, asrIqama) => [
    date,
    '6:10',
    '12:15',
    '1:55',
    asrIqama,
    '4:12',
    '6:10',
  ];
  const rows = [
    'Date,Fajr,Dhuhr,Asr,Asr Iqama,Maghrib,Isha'.split(','),
    day('06/01/2027', '2:15'),
    day('07/01/2027', '1:15'),
    day('10/01/2027', '2:15'),
  ];
  await onboard(page);
  await openOwnTimes(page);
  await button(page, 'Import a sheet').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose an Excel or CSV file').click();
  const buffer = Buffer.from(workbookOf({Plan: rowsXml(rows)}));
  await (
    await choosing
  ).setFiles({name: 'plan.xlsx', mimeType: 'application/zip', buffer});
  await expect(page.getByText(/8 Jan – .*9 Jan/)).toBeVisible();
  await button(page, 'Use 3 days').click();
  await expect(page.getByText('2 days imported')).toBeVisible();

  await button(page, 'Your table').click();
  await row(page, /^\w+,? 7 Jan,/).click();
  await field(page, 'Asr iqama').fill('+25');
  await button(page, 'Done').click();
  await button(page, 'Check and save').click();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByText('All of this is in use.')).toBeVisible();
  await button(page, 'Back').click();
  await backToToday(page);

  await expect(head(page, 'Asr')).toContainText('Own times');
  await expect(head(page, 'Asr')).toContainText('Iqama 14:15');
  await resumeAt(page, '2027-01-07T12:41:00+01:00');
  await expect(head(page, 'Asr')).toContainText('Iqama 14:20');
  await expect(
    page.getByText('Your timetable ends on 10 January'),
  ).toBeVisible();
});

test('pasted columns without names are proposed and confirmed, and the names stay in sight', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-01T12:41:00+01:00'});
  await openOwnTimes(page);
  await button(page, 'Import a sheet').click();
  await field(page, 'Or paste the cells').fill(
    readFileSync(
      `${__dirname}/../src/domain/timetable/fixtures/pasted-no-names.txt`,
      'utf8',
    ),
  );
  await button(page, '2:15 · Asr jamaa').click();
  await page.getByRole('radio', {name: 'Asr iqama'}).click();
  await button(page, 'Columns are right: Use 3 days').click();
  await expect(page.getByText('3 days imported')).toBeVisible();

  await row(page, /^Your table/).click();
  await row(page, /^\w+,? 31 Jan,/).scrollIntoViewIfNeeded();
  await expect(
    page.getByText('Maghrib', {exact: true}).filter({visible: true}),
  ).toBeInViewport();
  await button(page, 'Back').click();
  await backToToday(page);
  await expect(head(page, 'Asr')).toContainText('Iqama 14:15');
});
