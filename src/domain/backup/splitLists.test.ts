import fc from 'fast-check';
import {createListSplitter} from './splitLists';

const awkward = fc.string({
  unit: fc.constantFrom('"', '\\', '[', ']', '{', '}', ',', ':', 'data'),
});
const value = fc.oneof(
  fc.jsonValue({maxDepth: 3}),
  awkward,
  fc.record({data: fc.array(awkward)}),
);
const file = fc.record({
  settings: value,
  data: fc.dictionary(fc.constantFrom('task', 'pause'), fc.array(value)),
  absent: fc.array(fc.array(value)),
});

test('wherever the text is cut, the pages and the outline make up the file', () => {
  fc.assert(
    fc.property(
      file,
      fc.nat(2),
      fc.integer({min: 1, max: 60}),
      (json, indent, length) => {
        const text = JSON.stringify(json, null, indent);
        const splitter = createListSplitter();
        const pages = [];
        for (let at = 0; at < text.length; at += length) {
          pages.push(...splitter.push(text.slice(at, at + length)));
        }
        const outline = JSON.parse(splitter.outline());
        expect(Object.values(outline.data).flat()).toEqual([]);
        pages.forEach(page =>
          outline.data[page.list].push(...JSON.parse(page.json)),
        );
        expect(outline).toEqual(JSON.parse(text));
      },
    ),
    {numRuns: 300},
  );
});
