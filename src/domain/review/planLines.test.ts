import {linesWithoutTask, planLines} from './planLines';

test('a line that became a task is left out, but not one that an old task resembles', () => {
  const lines = planLines(
    '- Mama um 18 Uhr anrufen\n- Sport: Tasche kaufen\n- Geduld haben',
  );
  const tasks = [
    {title: 'Mama anrufen', createdAt: 100},
    {title: 'Sport', createdAt: 99},
  ];
  expect(linesWithoutTask(lines, tasks, 100)).toEqual([
    'Sport: Tasche kaufen',
    'Geduld haben',
  ]);
});
