const {test: base, expect} = require('@playwright/test');

/** A Wednesday. In Berlin, Dhuhr is at 12:13 and Asr at 13:52. */
const NOON = '2027-01-06T12:41:00+01:00';

/** Whether the browser would ask before leaving, as something is not stored yet. */
const isHeld = page =>
  page.evaluate(
    () => !dispatchEvent(new Event('beforeunload', {cancelable: true})),
  );
const allStored = page => expect.poll(() => isHeld(page)).toBe(false);

/** Fails a test in which the page throws, and leaves no page that asks to stay. */
const test = base.extend({
  page: async ({page}, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    for (const name of ['goto', 'reload']) {
      const leave = page[name].bind(page);
      page[name] = (...args) => allStored(page).then(() => leave(...args));
    }
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app with the clock running on from `at`, and chooses a city. */
async function onboard(page, {city = 'Berlin', at = NOON} = {}) {
  await page.clock.install({time: new Date(at)});
  await page.goto('/');
  await page.getByRole('textbox', {name: /^(City|Stadt)$/}).fill(city);
  await page
    .getByRole('button', {name: new RegExp(`^${city} `)})
    .first()
    .click();
  await page
    .getByRole('button', {name: /^(Start planning|Los geht’s)$/})
    .click();
  await expect(button(page, /^(Add a task|Aufgabe hinzufügen)$/)).toBeVisible();
  await expect(page.getByRole('img', {name: /^(Now|Jetzt), /})).toBeVisible();
}

/** Moves the clock, and brings the app back to the front. */
async function resumeAt(page, at) {
  await page.clock.setSystemTime(new Date(at));
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

const button = (scope, name) => scope.getByRole('button', {name, exact: true});
/** A button by a part of its name. */
const row = (page, name) => page.getByRole('button', {name});
const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const tickBox = (scope, title) =>
  scope.getByRole('checkbox', {name: `Done: ${title}`});
/** Today's list is flat, so this matches the block's head and each of its rows. */
const block = (page, prayer) =>
  page.getByRole('group', {name: prayer, exact: true});
const openTab = (page, name) => page.getByRole('tab', {name}).click();

async function openMore(page, name) {
  await openTab(page, /^(More|Mehr)$/);
  await page.getByRole('button', {name}).click();
}

/** Scrolls Today until a row is drawn, as rows far out of sight are not. */
async function reach(page, wanted) {
  await expect(button(page, /^(Add a task|Aufgabe hinzufügen)$/)).toBeVisible();
  await page.mouse.move(100, 400);
  for (let turn = 0; turn < 60 && (await wanted.count()) === 0; turn++) {
    await page.mouse.wheel(0, turn === 0 ? -100_000 : 400);
    await page.waitForTimeout(100);
  }
  return wanted;
}

/** Sets a prayer's status through its sheet, which a long press opens. */
async function markPrayer(page, prayer, status) {
  await button(page, new RegExp(`^${prayer} status: `)).click({delay: 700});
  await page.getByRole('radio', {name: status}).click();
}

/** Adds a task from Today. The text may use the short syntax. */
async function addTask(page, text, prayer = 'Asr') {
  await (await reach(page, button(page, `Add a task after ${prayer}`))).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Add a task')).toBeVisible();
}

/** Reloads once the database has answered all that it was asked. */
async function reload(page) {
  await page.waitForTimeout(500);
  await allStored(page);
  await page.reload();
}

module.exports = {
  test,
  expect,
  NOON,
  onboard,
  resumeAt,
  button,
  row,
  field,
  radio,
  tickBox,
  block,
  openTab,
  openMore,
  reach,
  markPrayer,
  addTask,
  allStored,
  reload,
};
