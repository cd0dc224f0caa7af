const {
  test,
  expect,
  onboard,
  resumeAt,
  button,
  openMore,
  addTask,
  reload,
} = require('./support/app');
const {startTimer, stopTimer, tick} = require('./support/tracking');

const at = time => `2027-01-06T${time}:00+01:00`;

async function withTask(page) {
  await onboard(page, {at: at('09:00')});
  await addTask(page, 'Budget');
}

async function setTime(page, field, time) {
  await page.getByRole('button', {name: new RegExp(`^${field}:`)}).click();
  await page.getByRole('textbox', {name: field}).fill(time);
  await button(page, 'Done').click();
}

test('acceptance 10: 2 h of a 10 h goal show as 20%, across a kill', async ({
  page,
}) => {
  await withTask(page);
  await resumeAt(page, at('10:00'));
  await startTimer(page, 'Budget');
  await reload(page);
  await expect(button(page, 'Timer running: Budget')).toBeVisible();
  await resumeAt(page, at('12:00'));
  await stopTimer(page);
  await openMore(page, 'Time tracking');
  await page.getByRole('textbox', {name: 'Weekly goal in hours'}).fill('10');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('progressbar', {name: /weekly goal/}),
  ).toHaveAttribute('aria-valuenow', '20');
  await expect(page.getByText('20%', {exact: true})).toBeVisible();
  await expect(button(page, 'Budget, 10:00 – 12:00, 2 h')).toBeVisible();
});

test('the editor starts a timer, which stops the other, and a tick stops it', async ({
  page,
}) => {
  await withTask(page);
  await addTask(page, 'Letter');
  await startTimer(page, 'Budget');
  await page.getByText('Letter', {exact: true}).click();
  await button(page, 'Start timer').click();
  await expect(button(page, 'Start timer')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Timer running: Letter')).toBeVisible();
  await tick(page, 'Letter');
  await expect(button(page, 'Stop timer')).toBeHidden();
});

test('an entry is added, corrected and deleted', async ({page}) => {
  await withTask(page);
  await resumeAt(page, at('12:00'));
  await openMore(page, 'Time tracking');
  await button(page, 'Add time').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Choose the task/);
  await button(page, 'Choose a task').click();
  await page.getByRole('button', {name: /^Budget/}).click();
  await button(page, 'Save').click();

  await button(page, 'Budget, 11:30 – 12:00, 30 min').click();
  await setTime(page, 'End time', '11:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/has not passed yet/);
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await setTime(page, 'Start time', '09:45');
  await button(page, 'Save').click();

  await button(page, 'Budget, 09:45 – 11:00, 1 h 15 min').click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No time tracked this week')).toBeVisible();
});

test('time added before Monday’s Fajr is shown where it went', async ({
  page,
}) => {
  await withTask(page);
  await resumeAt(page, '2027-01-11T08:00:00+01:00');
  await openMore(page, 'Time tracking');
  await button(page, 'Add time').click();
  await button(page, 'Choose a task').click();
  await page.getByRole('button', {name: /^Budget/}).click();
  await setTime(page, 'Start time', '05:00');
  await setTime(page, 'End time', '06:00');
  await expect(
    page.getByText(/^This counts as Sunday night, 05:00/),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(
    page.getByText(/^Saved under Sunday night, 05:00/),
  ).toBeVisible();
  await expect(page.getByText('4 Jan – 10 Jan')).toBeVisible();
  await expect(
    button(page, 'Budget, Sunday night, 05:00 – 06:00, 1 h'),
  ).toBeVisible();
});

test('a timer that ran through sleep asks for its real end', async ({page}) => {
  await withTask(page);
  await resumeAt(page, at('21:00'));
  await startTimer(page, 'Budget');
  await resumeAt(page, '2027-01-07T08:00:00+01:00');
  await expect(
    page.getByRole('heading', {name: 'When did you stop?'}),
  ).toBeVisible();
  await button(page, 'Close').click();
  await page.getByRole('button', {name: 'When did you stop “Budget”?'}).click();
  // A sheet that is still sliding in takes no second tap on the same spot.
  await page.waitForTimeout(600);
  await setTime(page, 'End time', '21:45');
  await button(page, 'Save').click();
  await openMore(page, 'Time tracking');
  await expect(button(page, 'Budget, 21:00 – 21:45, 45 min')).toBeVisible();

  await page.getByRole('button', {name: /^First day of the week/}).click();
  await page.getByRole('radio', {name: 'Thursday'}).click();
  await expect(page.getByText('No time tracked this week')).toBeVisible();
});
