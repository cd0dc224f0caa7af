import {createFormat} from './format';
import {i18n} from './index';

function flatten(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
}

const textsIn = locale =>
  Object.fromEntries(flatten(i18n.getResourceBundle(locale, 'translation')));
const valuesIn = text =>
  [...new Set(text.match(/{{.*?}}/g))]
    .filter(name => name !== '{{count}}')
    .sort();

test('English and German have the same texts, with the same values in them', () => {
  const shapeOf = locale =>
    Object.fromEntries(
      Object.entries(textsIn(locale)).map(([key, text]) => [
        key,
        text.trim() && valuesIn(text),
      ]),
    );
  expect(Object.keys(textsIn('en')).length).toBeGreaterThan(100);
  expect(shapeOf('de')).toEqual(shapeOf('en'));
});

test('no sentence is left in English', () => {
  const [en, de] = [textsIn('en'), textsIn('de')];
  const words = text => text.replace(/{{.*?}}/g, '').match(/\p{L}{2,}/gu) ?? [];
  expect(
    Object.keys(en).filter(
      key => en[key] === de[key] && words(en[key]).length > 3,
    ),
  ).toEqual([]);
});

test.each([
  ['en', 'en-GB', true, 'Wed 6 Jan', '18:40', '1 h 30 min'],
  ['en', 'en-US', false, 'Wed, Jan 6', '6:40 PM', '1 h 30 min'],
  ['de', 'en-US', false, 'Mi., 6. Jan.', '18:40', '1\u00a0Std. 30\u00a0Min.'],
])(
  '%s on a device set to %s has its own formats',
  (locale, languageTag, uses24Hours, ...expected) => {
    const format = createFormat(
      locale,
      {languageTag, uses24Hours},
      'Europe/Berlin',
    );
    expect([
      format.date('2027-01-06'),
      format.time(Date.parse('2027-01-06T17:40Z')),
      format.duration(90),
    ]).toEqual(expected);
  },
);
