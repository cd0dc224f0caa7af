const {readFile} = require('node:fs/promises');
const {default: AxeBuilder} = require('@axe-core/playwright');
const Papa = require('papaparse');
const {
  test,
  expect,
  NOON,
  onboard,
  resumeAt,
  button,
  openTab,
  addTask,
} = require('./support/app');
const {startDemo} = require('./support/demo');
const {buyPremium} = require('./support/premium');
const {startTimer, tick} = require('./support/tracking');

const chart = (page, name) => page.getByRole('group', {name, exact: true});
const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const tasksIn = label => Number(label.match(/: (\d+) tasks?/)[1]);

async function sumOf(page, name) {
  await chart(page, name).waitFor();
  const labels = await chart(page, name)
    .getByRole('button')
    .evaluateAll(bars => bars.map(bar => bar.ariaLabel));
  return labels.reduce((sum, label) => sum + tasksIn(label), 0);
}

const headline = async page =>
  tasksIn(
    await page
      .getByRole('button', {name: /^Tasks done:/})
      .getAttribute('aria-label'),
  );

test('a first day’s work is counted, listed and exported', async ({page}) => {
  const title = '=SUM(1;2), Prüfung';
  await onboard(page);
  await buyPremium(page);
  await addTask(page, title, 'Dhuhr');
  await resumeAt(page, '2027-01-06T13:30:00+01:00');
  await startTimer(page, title);
  await resumeAt(page, '2027-01-06T14:30:00+01:00');
  await tick(page, title);

  await openTab(page, 'Insights');
  await expect(page.getByText(/^A good start/)).toBeVisible();
  await expect(page.getByRole('button', {name: /^Asr: 1 task/})).toBeVisible();
  await expect(button(page, 'Dhuhr: 0 of 1 · 0%')).toBeVisible();
  await expect(button(page, 'Earlier period')).toBeDisabled();
  await radio(page, 'Time tracked').click();
  await expect(button(page, '14:00 – 15:00: 30 min')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const {data} = Papa.parse(
    await readFile(await (await download).path(), 'utf8'),
    {header: true, skipEmptyLines: true},
  );
  expect(data.map(row => row['Minutes tracked'])).toEqual([
    '22',
    '8',
    '30',
    '0',
  ]);
  expect(data[0]).toMatchObject({Task: `'${title}`, Weekday: 'Wednesday'});

  await page.getByRole('button', {name: /^Dhuhr: 22 min, \d/}).click();
  await button(page, `${title}, Today · 13:30 – 14:30, 22 min`).click();
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(title);
  await button(page, 'Back').click();
  await button(page, 'Close').click();

  await openTab(page, 'Today');
  await page.getByRole('checkbox', {name: `Done: ${title}`}).click();
  await openTab(page, 'Insights');
  await expect(button(page, 'Tasks done: 0 tasks')).toBeVisible();
});

test.describe('on the demo’s data', () => {
  test.describe.configure({mode: 'default'});
  let demo;
  test.beforeAll(async () => {
    demo = await startDemo();
  });
  test.afterAll(() => demo?.stop());

  async function open(page, path = '/insights') {
    await page.clock.install({time: new Date(NOON)});
    await page.goto(demo.url + path);
  }

  async function expectChartsAgree(page) {
    await expect(async () => {
      const total = await headline(page);
      expect(total).toBeGreaterThan(0);
      for (const name of [
        'By prayer',
        'By weekday',
        'By hour',
        'Prayer × weekday',
      ]) {
        expect(await sumOf(page, name)).toBe(total);
      }
    }).toPass();
    return headline(page);
  }

  test('all charts total the same, and three pages make twelve weeks', async ({
    page,
  }) => {
    await open(page);
    let paged = await expectChartsAgree(page);
    for (const name of [/^12 Nov – 9 Dec/, /^15 Oct – 11 Nov/]) {
      await button(page, 'Earlier period').click();
      await expect(page.getByText(name)).toBeVisible();
      paged += await expectChartsAgree(page);
    }
    await expect(button(page, 'Earlier period')).toBeDisabled();
    await radio(page, '12 weeks').click();
    await expect(page.getByText('15 Oct – 6 Jan')).toBeVisible();
    expect(await expectChartsAgree(page)).toBe(paged);

    await button(page, 'Project: All projects').click();
    await page.getByRole('radio', {name: 'Study'}).click();
    await button(page, 'Project: Study').waitFor();
    expect(await expectChartsAgree(page)).toBeLessThan(paged);
  });

  test('a cell lists as many tasks as it shows, and an hour steps on', async ({
    page,
  }) => {
    await open(page);
    const cell = page.getByRole('button', {name: /^Fajr, Tuesday:/});
    const count = tasksIn(await cell.getAttribute('aria-label'));
    await cell.click();
    await expect(
      page.getByRole('dialog').getByRole('button', {name: / · Fajr$/}),
    ).toHaveCount(count);
    await button(page, 'Close').click();

    const next = tasksIn(
      await page
        .getByRole('button', {name: /^10:00 – 11:00/})
        .getAttribute('aria-label'),
    );
    await page.getByRole('button', {name: /^09:00 – 10:00/}).click();
    await button(page, 'Later hour').click();
    await expect(page.getByRole('status')).toHaveText(`${next} tasks`);
  });

  test('a finding leads to the editor, which knows a usual duration', async ({
    page,
  }) => {
    await open(page);
    await radio(page, '12 weeks').click();
    await page.getByRole('button', {name: /Plan a task after Fajr$/}).click();
    await expect(page.getByRole('radio', {name: /^Fajr/})).toBeChecked();
    await page.getByRole('textbox', {name: 'Title'}).fill('team meeting');
    await expect(page.getByText(/^Usually takes you/)).toBeVisible();
    const use = page.getByRole('button', {name: /^Use: /});
    const [duration] = (await use.getAttribute('aria-label')).match(
      /\d+(?= min$)/,
    );
    await use.click();
    await expect(page.getByRole('textbox', {name: /^Duration/})).toHaveValue(
      duration,
    );
  });

  test('it passes an accessibility check at 320 points, in German and dark', async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 3600});
    await page.emulateMedia({colorScheme: 'dark'});
    await open(page, '/insights?locale=de');
    await page.getByRole('heading', {name: 'Deine Gebete'}).waitFor();
    const {violations} = await new AxeBuilder({page}).analyze();
    expect(violations.map(({id, nodes}) => [id, nodes[0].html])).toEqual([]);
    const cutOff = await page.evaluate(() =>
      [...document.querySelectorAll('main [dir=auto]')]
        .filter(
          text =>
            text.checkVisibility() &&
            ((text.scrollWidth > text.clientWidth + 1 &&
              text.clientWidth > 0) ||
              text.getBoundingClientRect().right > 320),
        )
        .map(text => text.textContent),
    );
    expect(cutOff).toEqual([]);
  });

  test('the demo leaves a planner on the same address alone', async ({
    page,
    context,
  }) => {
    await onboard(page);
    await addTask(page, 'My own task');
    await expect(page.getByText('My own task')).toBeVisible();

    await context.route('**/*', async route => {
      const url = demo.url + new URL(route.request().url()).pathname;
      await route.fulfill({response: await route.fetch({url})});
    });
    await page.reload();
    await expect(page.getByText('Read two pages of Quran')).toBeVisible();
    await expect(page.getByText('My own task')).toBeHidden();

    await context.unrouteAll({behavior: 'ignoreErrors'});
    await page.reload();
    await expect(page.getByText('My own task')).toBeVisible();
    await expect(page.getByText('Read two pages of Quran')).toBeHidden();
    await openTab(page, 'Insights');
    await expect(button(page, 'See your own with Premium')).toBeVisible();
  });
});
