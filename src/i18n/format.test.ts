import {createFormat} from './format';

const dateIn = languageTag =>
  createFormat('en', {languageTag, uses24Hours: true}, 'UTC').date(
    '2027-01-06',
    'year',
  );

test('a region orders the date', () => {
  expect(dateIn('en-US')).toBe('Jan 6, 2027');
});

test.each(['en-SA', 'en-TH', 'en-IR', 'en-AF', 'ar-SA'])(
  '%s gives Gregorian dates',
  tag => expect(dateIn(tag)).toMatch(/^(6 Jan|Jan 6,) 2027$/),
);

test('a platform that gives en-SA the Hijri calendar, as iOS does, is not followed', () => {
  const {DateTimeFormat} = Intl;
  const apple = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (tag, options) =>
        new DateTimeFormat(
          tag === 'en-SA' ? 'en-SA-u-ca-islamic-umalqura' : tag,
          options,
        ),
    );
  expect(dateIn('en-SA')).toBe('6 Jan 2027');
  apple.mockRestore();
});
