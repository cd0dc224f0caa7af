import {fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {premiumChanged} from '../../store/premium/slice';
import {addMilestone} from '../../store/projects/milestones';
import {createProject} from '../../store/projects/projects';
import {openPlanner} from '../../store/testing/openPlanner';
import {ProjectDetailScreen} from './ProjectDetailScreen';

async function show(milestones, premium = true) {
  const planner = await openPlanner();
  planner.dispatch(premiumChanged({active: true}));
  const {id: projectId} = await planner.dispatch(createProject('Thesis'));
  for (let at = 0; at < milestones; at++) {
    const step = {id: `step-${at}`, title: `Step ${at}`};
    await planner.dispatch(
      addMilestone({...step, projectId, dueDate: null, done: false}),
    );
  }
  planner.dispatch(premiumChanged({active: premium}));
  await showOnPhone(planner, {Project: ProjectDetailScreen}, {projectId});
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await settle();
}

test('five times the milestones draw no more rows', async () => {
  await show(40);
  const drawn = screen.getAllByText(/^Step/).length;
  screen.unmount();
  await show(200);
  expect(screen.getAllByText(/^Step/)).toHaveLength(drawn);
});

test('after Premium has ended, the owner can still delete a milestone', async () => {
  await show(1, false);
  await press(/Delete.*Step 0/);
  await press('Delete');
  expect(screen.queryByText('Step 0')).toBeNull();
});
