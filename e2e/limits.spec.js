const {test, expect, onboard, button, field, row} = require('./support/app');
const {startTask} = require('./support/editor');

test.beforeEach(({page}) => onboard(page));

test('more than 100 pasted lines are refused', async ({page}) => {
  await startTask(page, '');
  await field(page, 'Title').fill('Call mum\n'.repeat(101));
  await button(page, 'Make 101 tasks').click();
  await expect(page.getByText('Paste at most 100 lines')).toBeVisible();
  await expect(button(page, 'Save 101 tasks')).toBeDisabled();
});

test('a rule ends at 500 characters, and a sheet past 10 MB is refused', async ({
  page,
}) => {
  await row(page, /^Location: /).click();
  await row(page, /^Set the times yourself/).click();
  await field(page, 'Dhuhr iqama').fill('1'.repeat(501));
  await expect(field(page, 'Dhuhr iqama')).toHaveValue('1'.repeat(500));
  await button(page, 'Import a sheet').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose an Excel or CSV file').click();
  const buffer = Buffer.alloc(10_000_001, 'PK\x03\x04');
  await (
    await choosing
  ).setFiles({name: 'plan.xlsx', mimeType: 'application/zip', buffer});
  await expect(page.getByText('This sheet is too large.')).toBeVisible();
});
