const {
  test,
  expect,
  NOON,
  onboard,
  button,
  addTask,
  allStored,
  reach,
} = require('./support/app');
const {
  openSample,
  sampleTask,
  chooseBackup,
  SAMPLE,
} = require('./support/backup');

test('a second tab waits, and goes on when the first closes', async ({
  page,
  context,
}) => {
  await openSample(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(await reach(second, sampleTask(second))).toBeVisible();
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
    await expect(button(page, 'Aufgabe hinzufügen')).toBeVisible();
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
  await expect(button(page, 'Add a task')).toBeVisible();
});

/** Runs a job on the database's folder, from a page that does not hold it open. */
async function inStorage(page, job) {
  await page.goto('/health');
  await expect(() => page.evaluate(job)).toPass();
  await page.goto('/');
}

test('the app opens after a first start that was cut short', async ({page}) => {
  await inStorage(page, async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.planner', {create: true});
    const files = await pool.getDirectoryHandle('.opaque', {create: true});
    await files.getFileHandle('first', {create: true});
  });
  await onboard(page);
  await addTask(page, 'Buy dates');
  await expect(
    page.getByRole('checkbox', {name: 'Done: Buy dates'}),
  ).toBeVisible();
});

test('a database that the browser has cleared is named, and a backup brings it back', async ({
  page,
}) => {
  await onboard(page);
  await inStorage(page, async () =>
    (await navigator.storage.getDirectory()).removeEntry('.planner', {
      recursive: true,
    }),
  );
  await expect(page.getByText('Your planner’s data is gone')).toBeVisible();
  await page.reload();
  await chooseBackup(page, SAMPLE);
  await button(page, 'Replace my data').click();
  await expect(await reach(page, sampleTask(page))).toBeVisible();
  await page.reload();
  await expect(button(page, 'Add a task')).toBeVisible();
});

test('leaving waits for a tick that is not stored yet', async ({page}) => {
  await onboard(page);
  await addTask(page, 'Buy dates');
  const tick = page.getByRole('checkbox', {name: 'Done: Buy dates'});
  await allStored(page);
  const heldAtOnce = await tick.evaluate(box => {
    box.click();
    return !dispatchEvent(new Event('beforeunload', {cancelable: true}));
  });
  expect(heldAtOnce).toBe(true);
  await page.reload();
  await expect(await reach(page, tick)).toBeChecked();
});

test('the app keeps to its content security policy', async ({page}) => {
  await page.addInitScript(() => {
    window.blocked = [];
    addEventListener('securitypolicyviolation', event =>
      window.blocked.push(event.blockedURI),
    );
  });
  await openSample(page);
  await page
    .addScriptTag({content: 'window.injected = true'})
    .catch(() => undefined);
  // zod asks once whether it may compile its schemas, and does without.
  await expect
    .poll(() =>
      page.evaluate(() => window.blocked.filter(each => each !== 'eval')),
    )
    .toEqual(['inline']);
  expect(await page.evaluate(() => window.injected)).toBeUndefined();
});

test.describe('once loaded', () => {
  test.use({serviceWorkers: 'allow'});

  test('the app reopens offline', async ({page, context}) => {
    await openSample(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(await reach(page, sampleTask(page))).toBeVisible();
  });
});
