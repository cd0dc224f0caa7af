import {runWhileIdle} from './runWhileIdle';

afterEach(() => jest.useRealTimers());

test('slow work goes a step at a time, and none of it while the user types', () => {
  jest.useFakeTimers();
  let [taken, clock] = [0, 0];
  jest.spyOn(performance, 'now').mockImplementation(() => clock);
  function* steps() {
    while (taken < 366) {
      taken++;
      clock += 50;
      yield;
    }
    return 'result';
  }
  let key;
  const subscribe = listener => {
    key = listener;
    return () => undefined;
  };
  const onDone = jest.fn();
  runWhileIdle({subscribe}, steps(), onDone);

  jest.advanceTimersToNextTimer();
  expect(taken).toBe(1);
  for (let letter = 0; letter < 20; letter++) {
    key();
    jest.advanceTimersByTime(150);
  }
  expect(taken).toBe(1);
  jest.runAllTimers();
  expect([taken, onDone.mock.calls]).toEqual([366, [['result']]]);
});
