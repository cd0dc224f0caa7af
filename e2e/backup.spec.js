const {
  test,
  expect,
  NOON,
  button,
  openMore,
  reach,
  reload,
} = require('./support/app');
const {
  exportBackup,
  chooseBackup,
  openSample,
  sampleTask,
} = require('./support/backup');

test('acceptance 11: a backup brings tasks, logs and reviews to a fresh install', async ({
  page,
  browser,
}) => {
  await openSample(page);
  await openMore(page, 'Settings');
  const text = await exportBackup(page);
  const {data} = JSON.parse(text);

  const context = await browser.newContext();
  const fresh = await context.newPage();
  await fresh.clock.install({time: new Date(NOON)});
  await fresh.goto('/settings');
  await chooseBackup(fresh, `\ufeff${text.replace(/\n/g, '\r\n')}`);
  for (const [label, kind] of [
    ['Tasks', 'task'],
    ['Prayer logs', 'prayerLog'],
    ['Reviews', 'dayReview'],
  ]) {
    await expect(
      fresh.getByLabel(`${label}: ${data[kind].length} in the backup, 0 now`),
    ).toBeVisible();
  }
  await button(fresh, 'Restore').click();
  await expect(fresh.getByText('Backup restored')).toBeVisible();
  await button(fresh, 'Back').click();
  await expect(await reach(fresh, sampleTask(fresh))).toBeVisible();
  await reload(fresh);
  await openMore(fresh, 'Settings');
  expect(JSON.parse(await exportBackup(fresh)).data).toEqual(data);
  await context.close();
});

test('a refused file names its cause and changes nothing', async ({page}) => {
  await openSample(page);
  await openMore(page, 'Settings');
  const text = await exportBackup(page);
  for (const [file, cause] of [
    [text.slice(0, -100), /cut off/],
    [
      text.replace(/"schemaVersion": \d+/, '"schemaVersion": 99'),
      /newer version/,
    ],
    [
      text.replace('"projectId":null', '"projectId":"x"'),
      /project that is missing/,
    ],
  ]) {
    await chooseBackup(page, file);
    await expect(page.getByRole('dialog')).toContainText(cause);
    await button(page, 'Close').click();
  }
  expect(JSON.parse(await exportBackup(page)).data).toEqual(
    JSON.parse(text).data,
  );
});
