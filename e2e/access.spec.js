const {default: AxeBuilder} = require('@axe-core/playwright');
const {i18n} = require('../src/i18n');
const {test, expect} = require('./support/app');
const {TOUR_NAMES, walk} = require('./support/tour');

const DEVICES = [
  {locale: 'en-GB', colorScheme: 'light', viewport: {width: 390, height: 844}},
  {locale: 'de-DE', colorScheme: 'dark', viewport: {width: 320, height: 640}},
];
const AREAS = Object.keys(i18n.getResourceBundle('en', 'translation'));
const RAW_TEXT = new RegExp(
  `\\b(${AREAS.join('|')})\\.[a-zA-Z][\\w.]*|\\{\\{\\w+\\}\\}|\\b(undefined|NaN)\\b`,
  'g',
);

async function seriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Texts and controls past the screen's edge, outside rows that scroll sideways. */
function stickingOut() {
  const {document, innerWidth, getComputedStyle} = globalThis;
  const scrollsSideways = node =>
    node &&
    (getComputedStyle(node).overflowX === 'auto' ||
      scrollsSideways(node.parentElement));
  // A calendar block cuts off its own title.
  const isCropped = ({parentElement: parent}) =>
    parent.role === 'button' && getComputedStyle(parent).overflowX === 'hidden';
  return [...document.querySelectorAll('[dir], [role], input, textarea')]
    .filter(node => {
      const {left, right, width} = node.getBoundingClientRect();
      const outside = width > 0 && (left < -1 || right > innerWidth + 1);
      return outside && !scrollsSideways(node) && !isCropped(node);
    })
    .map(node => `sticks out: ${node.ariaLabel ?? node.textContent}`);
}

function shownAndSpoken() {
  const {body} = globalThis.document;
  const labels = [...body.querySelectorAll('[aria-label], [placeholder]')].map(
    node => `${node.ariaLabel ?? ''} ${node.placeholder ?? ''}`,
  );
  return [body.innerText, ...labels].join('\n');
}

async function faultsOn(page) {
  const raw = (await page.evaluate(shownAndSpoken)).match(RAW_TEXT) ?? [];
  return [
    ...raw.map(text => `raw text: ${text}`),
    ...(await page.evaluate(stickingOut)),
    ...(await seriousViolations(page)),
  ];
}

for (const device of DEVICES) {
  const {locale, colorScheme, viewport} = device;
  test.describe(`${locale}, ${colorScheme}, ${viewport.width} wide`, () => {
    test.use(device);
    for (const tour of TOUR_NAMES) {
      test(`${tour}: every screen is accessible, fits and is translated`, async ({
        page,
      }) => {
        const faults = [];
        await walk(tour, page, locale.slice(0, 2), async name => {
          faults.push(
            ...(await faultsOn(page)).map(each => `${name}: ${each}`),
          );
        });
        expect(faults).toEqual([]);
      });
    }
  });
}
