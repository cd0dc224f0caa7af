const {
  test,
  expect,
  onboard,
  button,
  block,
  addTask,
  reload,
} = require('./support/app');

const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const chip = (page, name) => page.getByRole('checkbox', {name, exact: true});
const row = (scope, text) =>
  scope.getByRole('button', {name: new RegExp(`^\\d\\d:\\d\\d ${text}`)});
const preview = page => block(page, 'Preview');
const items = page => page.getByRole('textbox', {name: /^Item \d+$/});
const expectItems = (page, texts) =>
  expect
    .poll(() => items(page).evaluateAll(all => all.map(each => each.value)))
    .toEqual(texts);

async function startTask(page, title, prayer = 'Asr') {
  await button(page, `Add a task after ${prayer}`).click();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type(title);
}

async function addProject(page, name) {
  await button(page, 'New project').click();
  await field(page, 'Project name').fill(name);
  await page.keyboard.press('Enter');
  await expect(chip(page, name)).toBeChecked();
}

async function withProject(page) {
  await startTask(page, 'First');
  await addProject(page, 'Work');
  await button(page, 'Save').click();
  await expect(row(page, 'First')).toBeVisible();
}

async function countTaps(page, steps) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await steps();
  return page.evaluate(() => window.taps);
}

async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + (by.x ?? 0), from.y + (by.y ?? 0), {
    steps: 12,
  });
  await page.mouse.up();
}

test.beforeEach(({page}) => onboard(page));

test('any task takes two taps with the short syntax', async ({page}) => {
  await withProject(page);
  const taps = await countTaps(page, async () => {
    await startTask(
      page,
      'Call the bank 30 min after Asr for 20 min tomorrow #Work !high',
      'Fajr',
    );
    await expect(preview(page)).toContainText('14:23 – 14:43');
    await button(page, 'Save').click();
  });
  expect(taps).toBe(2);
  await button(page, 'Next day').click();
  await expect(
    row(block(page, 'Asr'), 'Call the bank 20 min · Work · High'),
  ).toBeVisible();
});

test('a task with a date, a project and a priority takes five taps without it', async ({
  page,
}) => {
  await withProject(page);
  const taps = await countTaps(page, async () => {
    await startTask(page, 'Report');
    await chip(page, 'Tomorrow').click();
    await chip(page, 'Work').click();
    await chip(page, 'Priority: High').click();
    await button(page, 'Save').click();
  });
  expect(taps).toBe(5);
  await button(page, 'Next day').click();
  await expect(
    row(block(page, 'Asr'), 'Report 30 min · Work · High'),
  ).toBeVisible();
});

test('a recognised part turns back into text, and a saved title stays text', async ({
  page,
}) => {
  await startTask(page, 'Watch See You Tomorrow');
  await page.getByRole('button', {name: 'Keep “Tomorrow” as text'}).click();
  await button(page, 'Save').click();
  await row(page, 'Watch See You Tomorrow').click();
  await expect(chip(page, 'Today')).toBeChecked();
  await button(page, 'Back').click();
  await expect(row(page, 'Watch See You Tomorrow')).toBeVisible();
});

test('an overrun is named, a remedy mends it, and saving stays allowed', async ({
  page,
}) => {
  await startTask(page, 'Report 45 min after Dhuhr for 1h');
  await expect(preview(page)).toContainText('Overruns Asr by 6 min');
  await button(page, 'Save').click();
  await row(page, 'Report.*Overruns Asr by 6 min').click();
  await button(page, 'Shorten to 50 min').click();
  await expect(preview(page)).toContainText('Fits before Asr');
});

test('a series says when it stops fitting', async ({page}) => {
  await startTask(page, 'Deep work after Asr for 140 min daily');
  await button(page, 'Other date').click();
  await page.getByRole('dialog').locator('input').fill('2027-06-01');
  await button(page, 'Done').click();
  await expect(preview(page)).toContainText(
    /Overruns Maghrib from \d+ October/,
  );
});

test('dragging on the timeline moves and resizes', async ({page}) => {
  await startTask(page, 'Walk');
  await expect(preview(page)).toContainText('14:07 – 14:37');
  const track = preview(page).getByRole('img');
  const at = async minutes => {
    const box = await track.boundingBox();
    return {
      x: box.x + (box.width * minutes) / 137,
      y: box.y + 20,
      perMinute: box.width / 137,
    };
  };
  const grabbed = await at(25);
  await drag(page, grabbed, {x: 30 * grabbed.perMinute});
  await expect(preview(page)).toContainText('14:37 – 15:07');
  await drag(page, await at(74), {x: 20 * grabbed.perMinute});
  await expect(preview(page)).toContainText('14:37 – 15:27');
});

test('the checklist adds, pastes, edits, reorders and deletes with undo', async ({
  page,
}) => {
  await startTask(page, 'Shop');
  await field(page, 'Add item').click();
  await page.keyboard.type('Dates\n');
  await page.keyboard.insertText('- Milk\n- [x] Rice');
  await field(page, 'Item 1').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' 1 kg\nTea');
  await expectItems(page, ['Dates 1 kg', 'Tea', 'Milk', 'Rice']);

  await button(page, 'Delete item: Tea').click();
  await button(page, 'Undo').click();
  await button(page, 'Move item: Rice').click();
  await button(page, 'Move up').click();
  await expectItems(page, ['Dates 1 kg', 'Tea', 'Rice', 'Milk']);

  await button(page, 'Move item: Milk').scrollIntoViewIfNeeded();
  const handle = await button(page, 'Move item: Dates 1 kg').boundingBox();
  await drag(page, {x: handle.x + 20, y: handle.y + 20}, {y: 95});
  await expectItems(page, ['Tea', 'Rice', 'Dates 1 kg', 'Milk']);
  await button(page, 'Save').click();
  await expect(row(page, 'Shop.*1/4')).toBeVisible();
});

test('a draft survives a kill, and no task exists until Save', async ({
  page,
}) => {
  await startTask(page, 'رسالة إلى أمي');
  await field(page, 'Notes').fill('Ask about Eid');
  await field(page, 'Add item').fill('Buy sta');
  await page.waitForTimeout(300);
  await page.goto('/');
  await expect(field(page, 'Title')).toHaveValue('رسالة إلى أمي');
  await expect(field(page, 'Title')).toHaveCSS('direction', 'rtl');
  await expect(field(page, 'Notes')).toHaveValue('Ask about Eid');
  await expect(field(page, 'Add item')).toHaveValue('Buy sta');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await reload(page);
  await expect(page.getByText('Tap + beside a prayer')).toBeVisible();
});

test('errors stand at their fields, and the first gets the focus', async ({
  page,
}) => {
  await startTask(page, '');
  await field(page, 'Duration').fill('601');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Give the task a title.',
    'Enter a whole number from 5 to 600.',
  ]);
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Long\n');
  await expect(field(page, 'Duration')).toBeFocused();
});

test('a failed save keeps the form, and a double tap makes one task', async ({
  page,
}) => {
  await startTask(page, 'Once');
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (request) {
      request.batch?.push(['INSERT INTO missing VALUES (1)']);
      Worker.prototype.postMessage = request.batch
        ? post
        : Worker.prototype.postMessage;
      post.call(this, request);
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(field(page, 'Title')).toHaveValue('Once');
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(row(page, 'Once')).toHaveCount(1);
  await reload(page);
  await expect(row(page, 'Once')).toHaveCount(1);
});

test('a series asks how far an edit and a deletion reach', async ({page}) => {
  await addTask(page, 'Read after Isha every day');
  await row(page, 'Read').click();
  await field(page, 'Title').fill('Recite');
  await button(page, 'Save').click();
  await button(page, 'Only this one').click();
  await expect(row(page, 'Recite')).toBeVisible();
  await button(page, 'Next day').click();
  await row(page, 'Read').click();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await button(page, 'This and following').click();
  await button(page, 'Next day').click();
  await expect(page.getByText('Tap + beside a prayer')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(row(page, 'Recite')).toBeVisible();
});

test('an earlier title lends its habits; tasks can be chained, copied and deleted', async ({
  page,
}) => {
  await startTask(page, 'Gym isha+20 for 45 min');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await page.keyboard.type('gy');
  await button(page, 'As before: Gym · Isha +20 · 45 min').click();
  await expect(preview(page)).toContainText('Overlaps “Gym” by 45 min');
  await button(page, 'Save').click();

  await button(page, 'Options for Gym').first().click();
  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Gym')).toHaveCount(3);
  await row(page, 'Gym').first().click();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete “Gym”?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(row(page, 'Gym')).toHaveCount(2);
});

test('a fourth project leads to the paywall, and the draft waits', async ({
  page,
}) => {
  await startTask(page, 'Plan');
  for (const name of ['A', 'B', 'C']) {
    await addProject(page, name);
  }
  await button(page, 'New project').click();
  await expect(page).toHaveURL(/feature=projects/);
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('Plan');
});

test('a task can be made with the keyboard alone', async ({page}) => {
  await button(page, 'Add a task after Fajr').focus();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Typed');
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Space']) {
    await page.keyboard.press(key);
  }
  await field(page, 'Title').press('Enter');
  await expect(row(block(page, 'Maghrib'), 'Typed')).toBeVisible();
});
