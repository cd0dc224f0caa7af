import fixture from './fixtures/quick-entry.json';
import {readQuickEntry} from './readQuickEntry';

test.each(fixture.cases)('$text', ({text, locale, expected}) => {
  expect(readQuickEntry(text, {...fixture.context, locale})).toStrictEqual({
    ...expected,
    parts: expect.any(Array),
  });
});
