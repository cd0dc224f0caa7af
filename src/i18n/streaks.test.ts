import {i18n} from './index';

test('German has no "1-Tage-Serie"', () => {
  const t = i18n.getFixedT('de');
  expect([1, 2].map(count => t('ibadat.streakOf', {count}))).toEqual([
    '1 Tag',
    '2-Tage-Serie',
  ]);
  expect(t('ibadat.atStake', {day: 'Gestern', count: 1})).toMatch(
    /deine Serie\.$/,
  );
});
