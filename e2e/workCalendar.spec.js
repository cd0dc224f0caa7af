const {
  test,
  expect,
  NOON,
  onboard,
  button,
  block,
  openMore,
  openTab,
  resumeAt,
  row,
} = require('./support/app');
const {buyPremium} = require('./support/premium');

require('tsx/cjs');
const {calendarOf} = require('../src/domain/workCalendar/testing/calendars');
const {
  startFeedServer,
} = require('../src/services/workCalendar/testing/feedServer');

const MORNING = '2027-01-06T11:00:00+01:00';
const planning = title =>
  calendarOf(
    [
      `UID:a | SUMMARY:${title} | DTSTART:20270106T120000 | DURATION:PT75M | RRULE:FREQ=DAILY`,
    ],
    ['X-WR-CALNAME:Office'],
  );

async function openCalendar(page) {
  await openMore(page, 'Settings');
  await row(page, /^(Add your work calendar|Office)/).click();
}

async function backToToday(page) {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

async function importPlanning(page) {
  await openCalendar(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import an .ics file').click();
  const buffer = Buffer.from(planning('Sprint planning'));
  await (
    await choosing
  ).setFiles({name: 'work.ics', mimeType: 'text/calendar', buffer});
  await expect(page.getByText(/\d+ events read/)).toBeVisible();
  await backToToday(page);
}

test('events show in the preview and in the calendar', async ({page}) => {
  const meeting = page.getByText('Sprint planning').filter({visible: true});
  await onboard(page, {at: MORNING});
  await importPlanning(page);
  await button(page, 'Add a task after Dhuhr').click();
  await expect(page.getByRole('textbox', {name: 'Title'})).toBeVisible();
  await expect(meeting.first()).toBeVisible();
  await button(page, 'Back').click();
  await buyPremium(page);
  await openMore(page, 'Calendar');
  await expect(meeting.first()).toBeVisible();
});

test.describe('offline and signed out', () => {
  test.use({serviceWorkers: 'allow'});

  test('own iqama times show, and an imported meeting moves Dhuhr', async ({
    page,
    context,
  }) => {
    await onboard(page, {at: MORNING});
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await row(page, /^Location: /).click();
    await row(page, /^Set the times yourself/).click();
    await page.getByRole('textbox', {name: 'Dhuhr iqama'}).fill('12:45');
    await button(page, 'Save').click();
    await expect(page.getByText('Your times are saved')).toBeVisible();
    await button(page, 'Back').click();
    await expect(block(page, 'Dhuhr').first()).toContainText('Iqama 12:45');

    await importPlanning(page);

    const slot = block(page, 'Dhuhr').filter({hasText: 'Pray Dhuhr'});
    await expect(slot).toContainText('13:15');
    await expect(
      page.getByRole('checkbox', {name: /Sprint planning/}),
    ).toHaveCount(0);
    await row(page, /^12:00 Sprint planning/).click();
    await button(page, 'I can pray during this Every time').click();
    await expect(slot).toHaveCount(0);
  });
});

test('a subscription refreshes on opening, and says when it cannot', async ({
  page,
}) => {
  const feed = await startFeedServer();
  // The app takes only https, so the browser's request is passed on to loopback.
  const address = feed.address.replace('http:', 'https:');
  let isBlocked = true;
  await page.route(address, async route =>
    isBlocked
      ? route.abort()
      : route.fulfill({response: await route.fetch({url: feed.address})}),
  );
  feed.serve(planning('Sprint planning'));
  await onboard(page, {at: MORNING});
  await openCalendar(page);
  await page
    .getByRole('textbox', {name: 'Or the calendar’s link'})
    .fill(address.replace('https:', 'webcal:'));
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Download the .ics file');
  isBlocked = false;
  await button(page, 'Subscribe').click();
  await expect(page.getByText(/^Subscribed/).last()).toBeVisible();
  await backToToday(page);

  feed.serve(planning('Retrospective'));
  await resumeAt(page, MORNING);
  await expect(row(page, /^12:00 Retrospective/)).toBeVisible();
  feed.serve('<html><form>Sign in</form></html>');
  await resumeAt(page, NOON);
  await expect(
    page.getByText(/Its events are from 6 Jan 2027, 11:0/),
  ).toBeVisible();
  await expect(row(page, /^12:00 Retrospective/)).toBeVisible();
  await feed.close();
});
