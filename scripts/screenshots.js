// Takes the pictures in docs/ from the demo.
const {chromium} = require('@playwright/test');
const {launchOptions} = require('../e2e/support/chromium');
const {startDemo} = require('../e2e/support/demo');

const NOW = new Date('2027-01-06T12:41:00+01:00');
const LIGHT = {viewport: {width: 390, height: 844}, locale: 'en-GB'};
/** During Thursday's workshop, which lies across Asr. */
const IN_A_MEETING = {...LIGHT, now: new Date('2027-01-07T14:05:00+01:00')};
const DARK = {
  viewport: {width: 320, height: 692},
  locale: 'de-DE',
  colorScheme: 'dark',
};

const tap = (role, name) => page =>
  page.getByRole(role, {name}).first().click();
const fill = (name, text) => page =>
  page.getByRole('textbox', {name}).fill(text);
const scrollTo = name => page =>
  page.getByRole('heading', {name}).evaluate(heading => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });

/** Each picture's file name, screen, path and the steps that lead to it. */
const PICTURES = [
  [
    'today',
    IN_A_MEETING,
    '/',
    page => page.waitForTimeout(1000),
    tap('tab', 'Today'),
  ],
  [
    'editor',
    LIGHT,
    '/task',
    fill(
      'Title',
      'Draft the quarterly report tomorrow 45 min after Dhuhr for 1h',
    ),
  ],
  [
    'editor-syntax',
    LIGHT,
    '/task',
    fill(
      'Title',
      'Call the bank 30 min after Asr for 20 min tomorrow #Work !high',
    ),
  ],
  [
    'editor-german',
    DARK,
    '/task',
    fill('Titel', 'Einkaufen'),
    fill('Punkt hinzufügen', '- [x] Datteln\n- Milch\n- Fladenbrot'),
    tap('textbox', 'Notizen'),
  ],
  ['insights-overview', LIGHT, '/insights'],
  ['insights-charts', LIGHT, '/insights', scrollTo('By hour')],
  ['insights-plan', LIGHT, '/insights', tap('radio', 'Plan')],
  [
    'insights-list',
    LIGHT,
    '/insights',
    tap('radio', '12 weeks'),
    tap('button', /more findings/),
    tap('button', /often slip/),
  ],
  [
    'insights-german',
    DARK,
    '/insights',
    tap('radio', '12 Wochen'),
    tap('radio', 'Gebete'),
    scrollTo('Gebet × Wochentag'),
  ],
  ['insights-example', LIGHT, '/insights?premium=false'],
  ['insights-time', LIGHT, '/time'],
  ['insights-paywall', LIGHT, '/premium?premium=false'],
];

async function main() {
  const demo = await startDemo();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const [name, {now = NOW, ...screen}, path, ...steps] of PICTURES) {
      const page = await browser.newPage({
        ...screen,
        deviceScaleFactor: 1.5,
        timezoneId: 'Europe/Berlin',
      });
      await page.clock.install({time: now});
      await page.goto(demo.url + path);
      await page.getByRole('heading').last().waitFor();
      for (const step of steps) {
        await step(page);
      }
      await page.waitForTimeout(1000);
      await page.screenshot({path: `docs/images/${name}.png`});
      await page.close();
    }
  } finally {
    await browser.close();
    demo.stop();
  }
}

main();
