import {createBatcher} from './batcher';

test('calls share a run, and one that fails takes no other along', async () => {
  const runs = [];
  const double = createBatcher(
    async numbers => {
      runs.push(numbers);
      if (numbers.includes(2)) {
        throw new Error('No twos');
      }
      return numbers.map(number => 2 * number);
    },
    {size: 3, lanes: 1},
  );
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(double));
  expect(results.map(each => each.value)).toEqual([2, undefined, 6, 8, 10]);
  expect(runs).toEqual([[1, 2, 3], [1], [2], [3], [4, 5]]);
});
