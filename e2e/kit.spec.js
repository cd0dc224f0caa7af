const {
  test,
  expect,
  onboard,
  button,
  addTask,
  openMore,
  reload,
  tickBox,
} = require('./support/app');

const sheet = page => page.getByRole('dialog');

/** Two taps on one spot, whatever is there by the second. */
async function doubleTap(page, control, pause) {
  await control.hover();
  const {x, y, width, height} = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(pause);
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, {steps: 6});
  await page.mouse.up();
}

test.use({contextOptions: {reducedMotion: 'no-preference'}});

test('a double tap opens a sheet once, and its option hits nothing behind it', async ({
  page,
}) => {
  await onboard(page);
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await addTask(page, `${title} for 10 min`, 'Dhuhr');
  }
  // The app's timers wait, so that the second tap is in time on a slow machine too.
  const withTimeHeld = async action => {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    await action();
    await page.clock.resume();
  };
  const options = button(page, 'Options for One');
  await options.hover();
  await withTimeHeld(() => doubleTap(page, options, 100));
  const tomorrow = sheet(page).getByRole('button', {name: /tomorrow/i});
  await tomorrow.hover();
  await withTimeHeld(() => doubleTap(page, tomorrow, 100));
  await expect(tickBox(page, 'One')).toHaveCount(0);
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveCount(0);
  for (const title of ['Two', 'Three', 'Four']) {
    await expect(tickBox(page, title)).not.toBeChecked();
  }
});

test('a sheet keeps the keyboard’s focus, and gives it back on Escape', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Call home');
  const options = button(page, 'Options for Call home');
  await options.press('Enter');
  await expect(sheet(page)).toBeFocused();
  for (const key of ['Shift+Tab', ...Array(15).fill('Tab')]) {
    await page.keyboard.press(key);
    await expect(sheet(page).locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
  await expect(options).toBeFocused();
});

test('a swipe changes the day and taps no row, and a short one does neither', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Call home', 'Dhuhr');
  const {y} = await tickBox(page, 'Call home').boundingBox();
  await drag(page, [220, y + 20], [180, y + 20]);
  await tickBox(page, 'Call home').hover();
  await drag(page, [220, y + 20], [60, y + 20]);
  await expect(tickBox(page, 'Call home')).toHaveCount(0);
  await expect(button(page, 'Back to today')).toBeVisible();
  // From a disabled control too: tomorrow's prayers cannot be marked yet.
  await button(page, 'Back to today').hover();
  const chip = await page
    .getByRole('button', {disabled: true})
    .first()
    .boundingBox();
  await drag(page, [chip.x + 20, chip.y + 20], [chip.x + 120, chip.y + 20]);
  await expect(tickBox(page, 'Call home')).not.toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveCount(0);
});

test('off the tabs, the toast takes its own room and covers nothing', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Call home');
  await openMore(page, 'Search and archive');
  const scroller = await tickBox(page, 'Call home').evaluateHandle(element => {
    while (getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element;
  });
  await tickBox(page, 'Call home').click();
  const toast = await button(page, 'Undo').boundingBox();
  const list = await scroller.boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(list.y + list.height);
});

test('Today opens on the running block also when a note makes its header taller', async ({
  page,
}) => {
  await onboard(page, {at: '2027-01-06T12:41+01:00'});
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await addTask(page, `${title} tomorrow`, 'Fajr');
  }
  await openMore(page, 'Evening review');
  await page
    .getByRole('textbox', {name: /plan next/})
    .fill('Call the bank\nPay the rent\nBuy dates');
  await button(page, 'Back').click();
  await page.getByRole('tab', {name: 'Today'}).click();
  await page.clock.setSystemTime(new Date('2027-01-07T12:41+01:00'));
  await reload(page);
  await expect(page.getByText('Call the bank')).toBeAttached();
  const now = page.getByRole('img', {name: /^Now/});
  await expect
    .poll(async () => (await now.boundingBox())?.y)
    .toBeLessThan(page.viewportSize().height / 2);
});
