const {test, expect, onboard, button, addTask} = require('./support/app');
const {
  field,
  chip,
  radio,
  row,
  preview,
  startTask,
  countTaps,
  pick,
  saveAndGo,
  goDays,
} = require('./support/editor');

test.beforeEach(({page}) => onboard(page));

const WEEK = [
  {
    title: 'Stand-up',
    syntax: 'every weekday at 9:30',
    rule: 'Every weekday, Mon–Fri',
    firstIn: 1,
    async byHand(page) {
      await radio(page, 'Fixed').click();
      await button(page, /^Time \d/).click();
      await pick(page, '09:30');
      await button(page, 'Repeat').click();
      await chip(page, 'Mon–Fri').click();
    },
  },
  {
    title: 'Gym',
    syntax: 'every Mon, Wed and Fri',
    rule: 'Every Mon, Wed, Fri',
    firstIn: 2,
    async byHand(page) {
      await button(page, 'Repeat').click();
      for (const day of ['Monday', 'Wednesday', 'Friday']) {
        await chip(page, day).click();
      }
      await expect(
        page.getByText('Next: Today · Fri 8 Jan · Mon 11 Jan'),
      ).toBeVisible();
      await button(page, 'Done').click();
    },
  },
  {
    title: 'Rent',
    syntax: 'monthly on the 9th',
    rule: 'Every month on day 9',
    firstIn: 3,
    async byHand(page) {
      await button(page, 'Other date').click();
      await pick(page, '2027-01-09');
      await button(page, 'Repeat').click();
      await chip(page, 'Monthly').click();
    },
  },
];

for (const {title, syntax, rule, firstIn, byHand} of WEEK) {
  for (const [way, most] of [
    ['typed', 2],
    ['by hand', 7],
  ]) {
    test(`"${title} ${syntax}" takes ${most} taps ${way}`, async ({page}) => {
      const taps = await countTaps(page, async () => {
        await startTask(page, way === 'typed' ? `${title} ${syntax}` : title);
        if (way !== 'typed') {
          await byHand(page);
        }
        await button(page, 'Save').click();
      });
      expect(taps).toBeLessThanOrEqual(most);
      await goDays(page, firstIn);
      await row(page, title).click();
      await expect(button(page, `Repeat: ${rule}`)).toBeVisible();
    });
  }
}

test('the sheet builds any rule, and refuses one with no date', async ({
  page,
}) => {
  await startTask(page, 'Halaqa');
  await button(page, 'Repeat').click();
  await radio(page, 'Months').click();
  await chip(page, 'on the first Wednesday').click();
  await button(page, 'Increase: Every').click();
  await expect(
    page.getByText('Next: Today · Wed 3 Mar · Wed 5 May'),
  ).toBeVisible();
  await chip(page, 'Only in Ramadan').click();
  await button(page, 'End date').click();
  await pick(page, '2027-02-01');
  await expect(page.getByRole('alert')).toContainText('no date left');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'No end').click();
  await button(page, 'Done').click();
  await expect(preview(page)).toContainText('First on Wed 3 Mar');
});

test('a series asks how far an edit and a deletion reach', async ({page}) => {
  await addTask(page, 'Read after Asr every day');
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
  await goDays(page, 1);
  await expect(button(page, 'Add a task after Isha')).toBeVisible();
  await expect(row(page, 'Read')).toBeHidden();
  await goDays(page, -2);
  await expect(row(page, 'Recite')).toBeVisible();
});

test('"Once" asks about a day with its own note, and can be undone', async ({
  page,
}) => {
  await addTask(page, 'Read daily');
  await goDays(page, 3);
  await row(page, 'Read').click();
  await field(page, 'Notes').fill('Bring the book');
  await button(page, 'Save').click();
  await button(page, 'Only this one').click();
  await goDays(page, -3);
  await row(page, 'Read').click();
  await button(page, /^Repeat: /).click();
  await chip(page, 'Once').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Sat 9 Jan');
  await button(page, /^Delete that day too/).click();
  await button(page, 'Undo').click();
  await goDays(page, 3);
  await row(page, 'Read').click();
  await expect(field(page, 'Notes')).toHaveValue('Bring the book');
});

test('"Daily" on the last day of a series starts it again', async ({page}) => {
  await addTask(page, 'Read daily until tomorrow');
  await goDays(page, 1);
  await row(page, 'Read').click();
  await button(page, /^Repeat: Every day, until/).click();
  await chip(page, 'Daily').click();
  await saveAndGo(page, 1);
  await expect(row(page, 'Read')).toBeVisible();
});

test('a daily appointment that is moved to tomorrow is there once', async ({
  page,
}) => {
  await addTask(page, 'Run daily at 15:00');
  await row(page, 'Run').click();
  await chip(page, 'Tomorrow').click();
  await expect(preview(page)).toContainText('Fits before Maghrib');
  await button(page, 'Save').click();
  await button(page, /^Only this one It takes the place/).click();
  await goDays(page, 1);
  await expect(row(page, 'Run')).toHaveCount(1);
});
