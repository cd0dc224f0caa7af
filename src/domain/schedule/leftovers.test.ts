import {appointment, inputOf} from '../testing/builders';
import {layOutDay} from './layOutDay';
import {leftoversOf} from './leftovers';

test('a shift is left over only once it has ended', () => {
  const layout = layOutDay(inputOf([appointment('Nights', '22:00', 480)]));
  const titlesAt = time =>
    leftoversOf(layout, Date.parse(time)).map(({view}) => view.task.title);
  expect(titlesAt('2027-01-06T23:30+01:00')).toEqual([]);
  expect(titlesAt('2027-01-07T06:00+01:00')).toEqual(['Nights']);
});
