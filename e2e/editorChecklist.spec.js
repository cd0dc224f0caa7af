const {test, expect, onboard, button} = require('./support/app');
const {
  field,
  chip,
  row,
  items,
  expectItems,
  startTask,
  drag,
  saveAndGo,
} = require('./support/editor');

test.beforeEach(({page}) => onboard(page));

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
  await row(page, 'Shop').click();
  await expectItems(page, ['Tea', 'Rice', 'Dates 1 kg', 'Milk']);
  await expect(page.getByText('Checklist · 1 of 4')).toBeVisible();
});

test('pasted ticks hold, in a new row and for a single line', async ({
  page,
}) => {
  await startTask(page, 'Shop');
  await field(page, 'Add item').fill('First\nLast');
  await field(page, 'Item 1').press('End');
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('[x] A\n[x] B\n[ ] C');
  await field(page, 'Add item').fill('- [x] one');
  await expectItems(page, ['First', 'A', 'B', 'C', 'Last', 'one']);
  await expect(page.getByText('Checklist · 3 of 6')).toBeVisible();
  await expect(chip(page, 'Done: A')).toBeChecked();
});

test('too many items say so in view, and the most that fit are all reachable', async ({
  page,
}) => {
  const lines = count =>
    Array.from({length: count}, (_, at) => `Thing ${at + 1}`).join('\n');
  await startTask(page, 'Pack');
  await field(page, 'Add item').fill(lines(201));
  await field(page, 'Title').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('at most 200 items');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});

  await field(page, 'Add item').fill(lines(200));
  await saveAndGo(page);
  await row(page, 'Pack').click();
  await expect(field(page, 'Item 2')).toBeInViewport({ratio: 1});
  expect(await items(page).count()).toBeLessThan(20);
  await field(page, 'Notes').click();
  await expect(field(page, 'Item 200')).toHaveValue('Thing 200');
});

test('rows stay drawn after the fields above them have grown', async ({
  page,
}) => {
  await startTask(page, 'Shop');
  const lines = Array.from({length: 40}, (_, index) => `- Thing ${index}`);
  await field(page, 'Add item').fill(lines.join('\n'));
  await expect(field(page, 'Item 1')).toBeVisible();
  await page
    .getByRole('radiogroup', {name: 'Prayer'})
    .evaluate(strip => (strip.style.marginTop = '600px'));
  await page
    .getByText('Checklist · 0 of 40')
    .evaluate(label => label.scrollIntoView());
  await expect(field(page, 'Item 1')).toBeInViewport();
});
