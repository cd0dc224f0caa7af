import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {openPlanner} from '../../store/testing/openPlanner';
import {countRenders, showOnPhone} from '../testing/showOnPhone';
import {List} from './List';

function Line({id, done, onPress}) {
  return <Text onPress={() => onPress(id)}>{done ? `${id} done` : id}</Text>;
}

const linesThatCall = onPress => item => <Line {...item} onPress={onPress} />;

async function showLines(count, props = {}) {
  function Lines() {
    const [done, setDone] = useState(null);
    const [renderItem] = useState(() => linesThatCall(setDone));
    const items = Array.from({length: count}, (_, index) => ({
      id: `Line ${index}`,
      done: done === `Line ${index}`,
    }));
    return (
      <List
        {...props}
        items={items}
        keyOf={item => item.id}
        renderItem={renderItem}
      />
    );
  }
  await showOnPhone(await openPlanner(), {Lines});
  return screen.getAllByText(/^Line/).length;
}

test('ten times the items mount no more rows', async () => {
  const few = await showLines(100);
  screen.unmount();
  expect(few).toBeLessThan(50);
  expect(await showLines(1000)).toBe(few);
});

test('only the row whose item changed is drawn again', async () => {
  await showLines(100);
  // Rows past the edge mount in later frames, which is no redrawing.
  const drawn = screen.getAllByText(/^Line/).map(line => line.props.children);
  const renders = await countRenders(() =>
    fireEvent.press(screen.getByText('Line 3')),
  );
  const ids = renders.of('Line').map(props => props.id);
  expect(ids.filter(id => drawn.includes(id))).toEqual(['Line 3']);
  expect(screen.getByText('Line 3 done')).toBeTruthy();
});

test('an item far out of sight can be kept drawn', async () => {
  await showLines(1000, {keepDrawn: ['Line 900']});
  expect(screen.getByText('Line 900')).toBeTruthy();
  expect(screen.queryByText('Line 899')).toBeNull();
});
