const {test, expect, button, openMore, openTab} = require('./support/app');
const {startDemo} = require('./support/demo');

/** More than the prayer times that are loaded at the start. */
const WEEKS_BACK = 9;

test('a long Today survives being laid out again behind another screen', async ({
  page,
}) => {
  test.slow();
  const demo = await startDemo();
  try {
    await page.goto(`${demo.url}/?series=1000`);
    await page.getByRole('checkbox').first().waitFor({timeout: 60_000});
    await openMore(page, 'Time tracking');
    for (let week = 0; week < WEEKS_BACK; week++) {
      await button(page, 'Earlier week').click();
    }
    await button(page, 'Back').click();
    await openTab(page, 'Today');
    await expect(page.getByRole('checkbox').first()).toBeVisible();
  } finally {
    demo.stop();
  }
});
