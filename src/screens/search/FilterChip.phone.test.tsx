import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {openPlanner} from '../../store/testing/openPlanner';
import {FilterChip} from './FilterChip';

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}

async function openWith(length) {
  const options = Array.from({length}, (_, at) => ({
    value: `${at}`,
    label: `Project ${at}`,
  }));
  function Filter() {
    const [chosen, onChange] = useState([]);
    const choice = {options, chosen, onChange};
    return <FilterChip icon="folder-outline" title="Project" {...choice} />;
  }
  await showOnPhone(await openPlanner(), {Filter});
  await press('button', 'Project');
}

test('ten times the options draw no more chips', async () => {
  await openWith(100);
  const drawn = screen.getAllByRole('checkbox').length;
  screen.unmount();
  await openWith(1000);
  expect(screen.getAllByRole('checkbox')).toHaveLength(drawn);
});

test('options are chosen and dropped one by one', async () => {
  await openWith(3);
  for (const name of ['Project 0', 'Project 2', 'Project 0']) {
    await press('checkbox', name);
  }
  expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
    'Project 2',
  );
});
