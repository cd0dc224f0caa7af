import {REVIEW_TEXT_LIMIT, dayReviewSchema} from '../../model/worship';
import {loadReviewsBefore} from '../../services/db/queries/worshipQueries';
import {saveReviewText} from './dayReview';
import {latestOnly} from '../../services/latestOnly';
import {openPlanner} from '../testing/openPlanner';

test('past reviews are the earlier days that have text, newest first', async () => {
  const {dispatch, read} = await openPlanner();
  await dispatch(saveReviewText('2027-01-02', 'grateful', 'Rain'));
  await dispatch(saveReviewText('2027-01-02', 'plan', 'Rest'));
  await dispatch(saveReviewText('2027-01-03', 'plan', ''));
  await dispatch(saveReviewText('2027-01-04', 'plan', 'x'.repeat(30_000)));
  await dispatch(saveReviewText('2027-01-06', 'plan', 'Today'));
  const past = await read(reader => loadReviewsBefore(reader, '2027-01-06', 9));
  expect(past.map(review => dayReviewSchema.parse(review))).toMatchObject([
    {date: '2027-01-04', plan: 'x'.repeat(REVIEW_TEXT_LIMIT)},
    {date: '2027-01-02', grateful: 'Rain', plan: 'Rest'},
  ]);
});

test('typing during a save ends with the last text, also after a failure', async () => {
  const saved = [];
  let fail;
  const save = latestOnly(async text => {
    saved.push(text);
    if (text === 'a') {
      await new Promise((_resolve, reject) => (fail = reject));
    }
  });
  const first = save('a');
  await Promise.resolve();
  const rest = ['ab', 'abc'].map(text => save(text));
  fail(new Error('full'));
  await expect(first).rejects.toThrow('full');
  await Promise.all(rest);
  expect(saved).toEqual(['a', 'abc']);
});
