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
  reach,
  addTask,
  radio,
} = require('./support/app');
const {startDemo} = require('./support/demo');
const {buyPremium} = require('./support/premium');
const {startTimer, tick} = require('./support/tracking');

const chart = (page, name) => page.getByRole('group', {name, exact: true});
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
  await expect(button(page, 'Earlier period')).toBeDisabled();
  await radio(page, 'Plan').click();
  await expect(button(page, 'Dhuhr: 1 of 1 slipped')).toBeVisible();
  await radio(page, 'Time').click();
  await expect(button(page, '13:00 – 14:00: 30 min')).toBeVisible();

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

  await button(page, 'Dhuhr: 22 min').click();
  await button(page, `${title}, Today · 13:30 – 14:30, 22 min`).click();
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(title);
  await page.getByRole('button', {name: /^Done time: /}).click();
  await page.getByRole('textbox', {name: 'Done time'}).fill('13:40');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await radio(page, 'Tasks').click();
  await expect(button(page, 'Dhuhr: 1 task')).toBeVisible();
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
        'By project',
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

  const status = page => page.getByRole('dialog').getByRole('status');

  async function openFinding(page, name) {
    await radio(page, '12 weeks').click();
    await page.getByText('15 Oct – 6 Jan').waitFor();
    await page.getByRole('button', {name: /more findings/}).click();
    const finding = chart(page, 'Findings').getByRole('button', {name});
    const text = await finding.textContent();
    await finding.click();
    return text;
  }

  test('a cell and an hour list as many tasks as they show', async ({page}) => {
    await open(page);
    const cell = page.getByRole('button', {name: /^Dhuhr, Tuesday:/});
    const count = tasksIn(await cell.getAttribute('aria-label'));
    await cell.click();
    await expect(status(page)).toHaveText(new RegExp(`^${count} of `));
    await button(page, 'Close').click();

    const hours = chart(page, 'By hour');
    await hours.scrollIntoViewIfNeeded();
    await page.waitForTimeout(500);
    const plot = await hours.locator('svg').boundingBox();
    await page.mouse.click(plot.x + plot.width - 2, plot.y + 20);
    await expect(
      hours.getByRole('button', {name: /^23:00 – 00:00/}),
    ).toBeVisible();
    for (let step = 0; step < 3; step++) {
      await button(hours, 'Earlier hour').click();
    }
    const hour = hours.getByRole('button', {name: /^20:00 – 21:00/});
    const inHour = tasksIn(await hour.getAttribute('aria-label'));
    await hour.click();
    await expect(status(page)).toHaveText(new RegExp(`^${inHour} of `));
  });

  test('a late prayer leads to the coming appointments across it', async ({
    page,
  }) => {
    await open(page);
    const [late, blocked] = (await openFinding(page, /^Asr was late/)).match(
      /\d+/g,
    );
    await expect(status(page)).toHaveText(
      new RegExp(` ${late} times, ${blocked} with`),
    );
    await page
      .getByRole('button', {
        name: /^Client workshop, Tomorrow .* Pray Asr 15:00$/,
      })
      .click();
    await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
      'Client workshop',
    );
  });

  test('a slipping window’s coming tasks move, and come back on undo', async ({
    page,
  }) => {
    await open(page);
    const [share] = (await openFinding(page, /often slip/)).match(/\d+ of \d+/);
    await expect(status(page)).toHaveText(`${share} slipped`);
    await page
      .getByRole('dialog')
      .getByRole('checkbox', {name: 'Isha', exact: true})
      .click();
    const move = page.getByRole('button', {name: /^Move \d+ tasks? to Isha$/});
    const label = await move.getAttribute('aria-label');
    await move.click();
    await button(page, 'Undo').click();
    await page.getByRole('button', {name: /often slip/}).click();
    await page
      .getByRole('dialog')
      .getByRole('checkbox', {name: 'Isha', exact: true})
      .click();
    await expect(button(page, label)).toBeVisible();
  });

  test('a series that runs long gets its time, and is then no finding', async ({
    page,
  }) => {
    await open(page);
    await openFinding(page, /Team meeting” usually takes/);
    await expect(
      page.getByText(/From Tue 12 Jan on, .* in place of 45 min/),
    ).toBeVisible();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: /from now on$/})
      .click();
    await expect(page.getByText(/usually takes/)).toHaveCount(0);
    await button(page, 'Undo').click();
    await expect(page.getByText(/usually takes/)).toBeVisible();
  });

  test('the editor knows where plans slip, and a usual duration', async ({
    page,
  }) => {
    await open(page);
    await openFinding(page, /^You finish most/);
    await button(page, 'Plan a task after Dhuhr').click();
    await expect(page.getByRole('radio', {name: /^Dhuhr/})).toBeChecked();
    await page.getByRole('radio', {name: /^Asr/}).click();
    await expect(
      page.getByText(/^Plans after Asr often slip: \d+ of \d+ lately/),
    ).toBeVisible();
    await page.getByRole('textbox', {name: 'Title'}).fill('team meeting');
    await expect(page.getByText(/^Usually takes you/)).toBeVisible();
    const use = page.getByRole('button', {name: /^Use: /});
    await use.click();
    await expect(use).toBeHidden();
  });

  test('it passes an accessibility check at 320 points, in German and dark', async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 3600});
    await page.emulateMedia({colorScheme: 'dark'});
    await open(page, '/insights?locale=de');
    for (const [view, last] of [
      ['Aufgaben', 'Woche für Woche'],
      ['Zeit', 'Wochenziel'],
      ['Plan', 'Erfasst und geplant'],
      ['Gebete', 'Gebet × Wochentag'],
    ]) {
      await radio(page, view).click();
      await chart(page, last).waitFor();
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
    }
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
    await expect(
      await reach(page, page.getByText('Read two pages of Quran')),
    ).toBeVisible();
    await expect(page.getByText('My own task')).toBeHidden();

    await context.unrouteAll({behavior: 'ignoreErrors'});
    await page.reload();
    await expect(page.getByText('My own task')).toBeVisible();
    await expect(page.getByText('Read two pages of Quran')).toBeHidden();
    await openTab(page, 'Insights');
    await expect(button(page, 'See your own with Premium')).toBeVisible();
  });
});
