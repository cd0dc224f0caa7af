import {act, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {berlinAlmanac} from '../../domain/testing/builders';
import {openPlanner} from '../../store/testing/openPlanner';
import {showOnPhone} from '../testing/showOnPhone';
import {MARK_GLYPHS, MarkChip} from './MarkChip';
import {PrayerStrip} from './PrayerStrip';

const day = berlinAlmanac()('2027-01-06');
const styleOf = element => StyleSheet.flatten(element.props.style);

test('Late and Missed differ in icon and in colour', async () => {
  const Chips = () =>
    ['late', 'missed'].map(mark => (
      <MarkChip key={mark} window={day.windows.fajr} mark={mark} />
    ));
  await showOnPhone(await openPlanner(), {Chips});
  expect(styleOf(screen.getByText('Late')).color).not.toBe(
    styleOf(screen.getByText('Missed')).color,
  );
  for (const name of new Set([MARK_GLYPHS.late, MARK_GLYPHS.missed])) {
    expect(screen.UNSAFE_getAllByProps({name})).not.toHaveLength(0);
  }
  expect(MARK_GLYPHS.late).not.toBe(MARK_GLYPHS.missed);
});

test('at 200% text with a 12-hour clock, the strip wraps and cuts nothing', async () => {
  const window = {width: 320, height: 568, scale: 2, fontScale: 2};
  act(() => Dimensions.set({window, screen: window}));
  const planner = await openPlanner({
    extend: core => ({device: () => ({...core.device(), uses24Hours: false})}),
  });
  await showOnPhone(planner, {Strip: () => <PrayerStrip day={day} />});
  for (const text of ['Maghrib', '4:09 PM']) {
    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
    expect(styleOf(screen.getByText(text)).fontSize).toBe(12);
  }
  const cell = screen.getByLabelText('Maghrib 4:09 PM');
  expect(styleOf(cell)).toMatchObject({minWidth: 116});
  expect(styleOf(cell).flexShrink ?? 0).toBe(0);
  expect(
    screen.root.findAll(each => styleOf(each)?.flexWrap === 'wrap'),
  ).not.toHaveLength(0);
});
