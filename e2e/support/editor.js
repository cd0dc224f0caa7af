const {expect, button, block, reach, field, radio} = require('./app');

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
  await (await reach(page, button(page, `Add a task after ${prayer}`))).click();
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

async function pick(page, value) {
  await page.getByRole('dialog').locator('input').last().fill(value);
  await button(page, 'Done').last().click();
}

/** Goes back to Today by Save, and on by some days. */
async function saveAndGo(page, days = 0) {
  await button(page, 'Save').click();
  await goDays(page, days);
}

async function goDays(page, days) {
  await expect(field(page, 'Title')).toBeHidden();
  for (let day = 0; day < Math.abs(days); day++) {
    await button(page, days > 0 ? 'Next day' : 'Previous day').click();
  }
}

module.exports = {
  field,
  chip,
  radio,
  row,
  preview,
  items,
  expectItems,
  startTask,
  addProject,
  withProject,
  countTaps,
  drag,
  pick,
  saveAndGo,
  goDays,
};
