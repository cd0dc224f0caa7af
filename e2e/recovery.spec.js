const {test, expect, NOON, onboard, button, block} = require('./support/app');
const {openSample, sampleTask} = require('./support/backup');

test('a second tab waits, and goes on when the first closes', async ({
  page,
  context,
}) => {
  await openSample(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(sampleTask(second)).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({locale: 'de-DE'});

  test('a database that will not open offers another try', async ({
    page,
    context,
  }) => {
    await onboard(page, {at: NOON});
    await context.route('**/sqliteWorker*', route => route.abort());
    await page.reload();
    await expect(
      page.getByText('Dein Planer ließ sich nicht öffnen'),
    ).toBeVisible();
    await context.unrouteAll();
    await button(page, 'Erneut versuchen').click();
    await expect(block(page, 'Isha')).toBeVisible();
  });
});

test('a failed render offers a backup and a way to Today', async ({page}) => {
  await onboard(page);
  await page.addInitScript(() => {
    const {abs} = Math;
    // The Hijri shift's label in Settings is drawn with this.
    Math.abs = value => {
      if (location.pathname === '/settings' && value === 0) {
        throw new Error('Broken for this test');
      }
      return abs(value);
    };
  });
  await page.goto('/settings');
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export a backup').click();
  expect((await download).suggestedFilename()).toBe(
    'prayer-day-planner-2027-01-06.json',
  );
  await button(page, 'Go to Today').click();
  await expect(block(page, 'Isha')).toBeVisible();
});

test.describe('once loaded', () => {
  test.use({serviceWorkers: 'allow'});

  test('the app reopens offline', async ({page, context}) => {
    await openSample(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(sampleTask(page)).toBeVisible();
  });
});
