const {
  test,
  expect,
  onboard,
  resumeAt,
  reload,
  button,
  block,
  openTab,
  openMore,
  addTask,
} = require('./support/app');
const {buyPremium} = require('./support/premium');

const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const row = (scope, name) =>
  scope.getByRole('button', {name: new RegExp(`^${name}`)});
const tick = (scope, title) =>
  scope.getByRole('checkbox', {name: `Done: ${title}`});
const back = page => button(page, 'Back').click();
const paywall = page => button(page, 'Get Premium');

async function saveName(page, name) {
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
}

async function addProject(page, name, color) {
  await openTab(page, 'Projects');
  await button(page, 'New project').click();
  if (color) {
    await radio(page, color).click();
  }
  await saveName(page, name);
}

async function chooseOption(page, option) {
  await button(page, 'Project options').click();
  await row(page.getByRole('dialog'), option).click();
}

test('acceptance 3: a fourth project opens the paywall and is not made', async ({
  page,
}) => {
  await onboard(page);
  for (const name of ['Work', 'Home', 'Study']) {
    await addProject(page, name);
  }
  const cards = page.getByRole('button', {name: /Nothing open/});
  await button(page, 'New project').click();
  await expect(paywall(page)).toBeVisible();
  await back(page);
  await reload(page);
  await expect(cards).toHaveCount(3);

  await row(page, 'Study').click();
  await chooseOption(page, 'Archive');
  await back(page);
  await addProject(page, 'Mosque');
  await row(page, 'Study').click();
  await button(page, 'Unarchive').click();
  await expect(paywall(page)).toBeVisible();
  await back(page);
  await expect(page.getByText('This project is archived.')).toBeVisible();
});

test('a project is checked, renamed and deleted, and its task stays', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Projects');
  await button(page, 'New project').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Name').fill('x'.repeat(61));
  await expect(page.getByRole('alert')).toContainText('at most 60');
  await saveName(page, 'Move');

  await row(page, 'Move').click();
  await button(page, 'Add a task').click();
  await field(page, 'Title').fill('Pack the books');
  await button(page, 'Save').click();
  await expect(row(block(page, 'Open'), 'Pack the books')).toBeVisible();
  await chooseOption(page, 'Name and colour');
  await saveName(page, 'New flat');
  await expect(row(page, 'Pack the books')).toContainText('New flat');

  await chooseOption(page, 'Delete project');
  await expect(page.getByText('Its tasks are kept')).toBeVisible();
  await button(page, 'Delete project').click();
  await expect(page.getByText('Give your tasks a home')).toBeVisible();
  await openTab(page, 'Today');
  await expect(tick(page, 'Pack the books')).toBeVisible();
});

test('milestones need Premium, and keep their date and tick', async ({
  page,
}) => {
  await onboard(page);
  await addProject(page, 'Thesis');
  await row(page, 'Thesis').click();
  await row(page, 'Add a milestone').click();
  await paywall(page).click();
  await button(page, 'Add a milestone').click();
  await field(page, 'Name').fill('First draft');
  await button(page, 'Pick a date').click();
  await page.locator('input[type=date]').fill('2027-01-04');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(row(page, 'First draft')).toContainText(/4 Jan.*Overdue/);
  await tick(page, 'First draft').click();
  await reload(page);
  await expect(tick(page, 'First draft')).toBeChecked();

  await row(page, 'First draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete “First draft”?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(row(page, 'First draft')).toBeHidden();
});

test('acceptance 5: a finished task is found, restored and open in Today', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Überweisung');
  await addTask(page, 'Call the bank');
  await tick(page, 'Überweisung').click();
  await tick(page, 'Call the bank').click();
  await resumeAt(page, '2027-01-20T12:41:00+01:00');

  await openMore(page, 'Search and archive');
  await radio(page, 'Done').click();
  await expect(row(page, 'Call the bank')).toBeVisible();
  await field(page, 'Search tasks').pressSequentially('ueber');
  await expect(row(page, 'Call the bank')).toBeHidden();
  await button(page, 'Restore Überweisung').click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await back(page);
  await openTab(page, 'Today');
  await expect(tick(block(page, 'Restored'), 'Überweisung')).not.toBeChecked();
});

test('a series found by search opens on its next occurrence', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Walk daily');
  await tick(page, 'Walk').click();
  await openMore(page, 'Search and archive');
  await field(page, 'Search tasks').fill('wal');
  await expect(button(page, 'Restore Walk')).toBeVisible();
  await row(page, 'Walk Tomorrow').click();
  await expect(field(page, 'Title')).toHaveValue('Walk');
  await expect(page).toHaveURL(/2027-01-07/);
});

test('filters are saved and applied, and a fourth opens the paywall', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Pay rent !high');
  await addTask(page, 'Water plants');
  await openMore(page, 'Search and archive');
  await button(page, 'Priority').click();
  await page.getByRole('checkbox', {name: 'High', exact: true}).click();
  await button(page, 'Done').click();
  for (const status of ['All', 'Open', 'Done']) {
    await radio(page, status).click();
    await button(page, 'Save filter').click();
    await saveName(page, `${status} urgent`);
  }
  await page.getByRole('checkbox', {name: 'Done urgent'}).click();
  await radio(page, 'Open').click();
  await button(page, 'Save filter').click();
  await expect(paywall(page)).toBeVisible();
  await back(page);

  await reload(page);
  const saved = block(page, 'Saved filters').getByRole('checkbox');
  await expect(saved).toHaveCount(3);
  await expect(row(page, 'Water plants')).toBeVisible();
  await saved.nth(1).click();
  await expect(row(page, 'Water plants')).toBeHidden();
  await expect(row(page, 'Pay rent')).toBeVisible();
});

test('saved filters past the first four are in a sheet', async ({page}) => {
  await onboard(page);
  await buyPremium(page);
  await openMore(page, 'Search');
  for (const priority of ['High', 'Low']) {
    await row(page, 'Priority').click();
    await page
      .getByRole('dialog')
      .getByRole('checkbox', {name: priority})
      .click();
    await button(page.getByRole('dialog'), 'Done').click();
    for (const status of ['All', 'Open', 'Done']) {
      await radio(page, status).click();
      await button(page, 'Save filter').click();
      await saveName(page, `${status} ${priority}`);
    }
  }
  const chips = block(page, 'Saved filters').getByRole('checkbox');
  await chips.first().click();
  await expect(chips).toHaveCount(4);

  await button(page, 'All filters').click();
  await radio(page, /Done Low$/).click();
  await expect(chips).toHaveCount(5);
  await expect(chips.last()).toBeChecked();
  await expect(radio(page, 'Done')).toBeChecked();
});

test('a read-only project answers every edit with the paywall', async ({
  page,
}) => {
  await onboard(page);
  await buyPremium(page);
  for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await addProject(page, name);
  }
  await openTab(page, 'Today');
  await addTask(page, 'Report #Five');
  await openMore(page, 'Settings');
  await page.getByRole('button', {name: /^Premium is on/}).click();
  await button(page, 'End Premium').click();
  await back(page);
  await back(page);

  await openTab(page, 'Projects');
  await expect(page.getByText('Archive 3 to make room')).toBeVisible();
  await row(page, 'Five').click();
  await expect(page.getByText('Archive 2 older ones')).toBeVisible();
  await row(page, 'Report').click();
  await field(page, 'Title').fill('Renamed');
  await button(page, 'Save').click();
  await expect(paywall(page)).toBeVisible();
  await back(page);
  await expect(field(page, 'Title')).toHaveValue('Renamed');
  await field(page, 'Title').fill('Report');
  await back(page);
  await back(page);

  await openTab(page, 'Today');
  await button(page, 'Add a task').click();
  await field(page, 'Title').fill('Slides #Four ');
  await button(page, 'Save').click();
  await expect(paywall(page)).toBeVisible();
});

test('search finds the inside of a word, a task for later and a review', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Grammatikprüfung someday');
  await addTask(page, 'Prüfung anmelden');
  await page.goto('/review?date=2027-01-02');
  await field(page, 'What are you grateful for?').fill('Die Fahrprüfung');
  await reload(page);
  await page.goto('/review');
  await button(page, 'Search reviews').click();
  await field(page, 'Words in a review').fill('prüf');
  await row(page.getByRole('dialog'), 'Sat 2 Jan').click();
  await expect(field(page, 'What are you grateful for?')).toHaveValue(
    'Die Fahrprüfung',
  );

  await page.goto('/search');
  await field(page, 'Search tasks').fill('pruefung');
  const results = [
    /^Prüfung anmelden/,
    /^Grammatikprüfung Later, no date/,
    /Fahrprüfung/,
  ];
  let above = 0;
  for (const name of results) {
    const top = async () =>
      (await page.getByRole('button', {name}).boundingBox()).y;
    await expect.poll(top).toBeGreaterThan(above);
    above = await top();
  }
});

test('the calendar asks a free user for Premium', async ({page}) => {
  await onboard(page);
  await openMore(page, 'Calendar');
  await button(page, 'See Premium').click();
  await paywall(page).click();
  await expect(radio(page, 'Week')).toBeVisible();
});

test('acceptance 9: the week has prayer lines and tasks in their project’s colour', async ({
  page,
}) => {
  await onboard(page);
  await buyPremium(page);
  await addProject(page, 'Work', 'Violet');
  await addProject(page, 'Home', 'Orange');
  await openTab(page, 'Today');
  await addTask(page, 'Report 10 min after Asr for 60 min #Work');
  await addTask(page, 'Plumber at 14:00 for 60 min #Home');

  await openMore(page, 'Calendar');
  await radio(page, 'Week').click();
  for (const prayer of ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']) {
    await expect(page.getByTestId(`line-${prayer}`)).toHaveCount(7);
  }
  const [report, plumber] = [row(page, 'Report,'), row(page, 'Plumber,')];
  await expect(report).toHaveCSS('background-color', 'rgb(124, 58, 237)');
  await expect(plumber).toHaveCSS('background-color', 'rgb(194, 87, 12)');
  const asr = await page.getByTestId('line-asr').nth(2).boundingBox();
  const [left, right] = [
    await plumber.boundingBox(),
    await report.boundingBox(),
  ];
  const tenMinutes = right.height / 6;
  expect(Math.abs(right.y - asr.y - tenMinutes)).toBeLessThan(2);
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);

  await plumber.click();
  await expect(field(page, 'Title')).toHaveValue('Plumber');
  await back(page);
  await radio(page, 'Month').click();
  await expect(page.getByTestId('mark-fajr')).toHaveCount(35);
  await expect(
    page.getByRole('radio', {name: /\b6 January 2027, 2 tasks/}),
  ).toBeChecked();
  await expect(tick(page, 'Report')).toBeVisible();
});
