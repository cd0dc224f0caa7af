const {readFileSync} = require('node:fs');
const {expect, onboard, button, openMore} = require('./app');

const SAMPLE = readFileSync(
  require.resolve('../../src/store/backup/fixtures/v1.json'),
  'utf8',
);
/** A task that the sample shows on Today. */
const SAMPLE_TASK = JSON.parse(SAMPLE).data.task.find(
  task => task.recurrence === 'daily',
).title;

async function exportBackup(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export a backup').click();
  return readFileSync(await (await download).path(), 'utf8');
}

async function chooseBackup(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import a backup').click();
  const file = {name: 'backup.json', mimeType: 'application/json'};
  await (await chooser).setFiles({...file, buffer: Buffer.from(text)});
}

/** Opens the app on two weeks of use, at Today. */
async function openSample(page) {
  await onboard(page);
  await openMore(page, 'Settings');
  await chooseBackup(page, SAMPLE);
  await button(page, 'Replace my data').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Add a task')).toBeVisible();
}

const sampleTask = page => page.getByText(SAMPLE_TASK).first();

module.exports = {SAMPLE, exportBackup, chooseBackup, openSample, sampleTask};
