const {
  test,
  expect,
  onboard,
  resumeAt,
  button,
  addTask,
} = require('./support/app');
const {
  field,
  chip,
  radio,
  row,
  preview,
  startTask,
  drag,
  pick,
} = require('./support/editor');

test.beforeEach(({page}) => onboard(page));

test('an overrun is named, a remedy mends it, and saving stays allowed', async ({
  page,
}) => {
  await startTask(page, 'Report 45 min after Dhuhr for 1h');
  await expect(preview(page)).toContainText('Overruns Asr by 6 min');
  await button(page, 'Save').click();
  await row(page, 'Report.*Overruns Asr by 6 min').click();
  await button(page, 'Shorten to 50 min').click();
  await expect(preview(page)).toContainText('Fits before Asr');
});

test('a series says when it stops fitting', async ({page}) => {
  await startTask(page, 'Deep work after Asr for 140 min daily');
  await button(page, 'Other date').click();
  await page.getByRole('dialog').locator('input').fill('2027-06-01');
  await button(page, 'Done').click();
  await expect(preview(page)).toContainText(
    /Overruns Maghrib from \d+ October/,
  );
});

test('dragging on the timeline moves and resizes', async ({page}) => {
  await startTask(page, 'Walk');
  await expect(preview(page)).toContainText('14:07 – 14:37');
  const track = preview(page).getByRole('img');
  const at = async minutes => {
    const box = await track.boundingBox();
    return {
      x: box.x + (box.width * minutes) / 137,
      y: box.y + 20,
      perMinute: box.width / 137,
    };
  };
  const grabbed = await at(25);
  await drag(page, grabbed, {x: 30 * grabbed.perMinute});
  await expect(preview(page)).toContainText('14:37 – 15:07');
  await drag(page, await at(74), {x: 20 * grabbed.perMinute});
  await expect(preview(page)).toContainText('14:37 – 15:27');
});

test('a task before a prayer names its neighbour, and counts from another moment', async ({
  page,
}) => {
  await addTask(page, 'Roadmap 15 min after Asr for 1h');
  await startTask(page, 'Cook', 'Maghrib');
  await radio(page, 'Before').click();
  await expect(page.getByText('Starts ahead of Maghrib')).toBeVisible();
  await expect(preview(page)).toContainText('15:39 – 16:09');
  await expect(preview(page)).toContainText('After “Roadmap”');
  await chip(page, 'Tomorrow').click();
  await radio(page, 'Fajr 06:10').click();
  await button(page, 'Count from: Before the adhan').click();
  await page.getByRole('radio', {name: 'Sunrise'}).click();
  await expect(field(page, 'Minutes before sunrise')).toHaveValue('30');
  await expect(preview(page)).toContainText(/07:4\d – 08:1\d/);
});

test('no time for a prayer is said first, now or later in the series', async ({
  page,
}) => {
  await startTask(page, 'Workshop at 16:00 for 165 min');
  await expect(preview(page)).toContainText(
    /^16:00 – 18:45.?Leaves no time for Maghrib/u,
  );
  await expect(page.getByText('2 h 45 min', {exact: true})).toBeVisible();
  await expect(preview(page)).not.toContainText('I can pray');
  await chip(page, 'I can pray during this').click();
  await expect(preview(page)).toContainText('Nothing in the way');
  await chip(page, 'I can pray during this').click();

  await field(page, 'Title').fill(
    'Shift daily at 15:00 for 150 min from 1 October',
  );
  await expect(preview(page)).toContainText(
    /^15:00 – 17:30.?Leaves no time for Asr from 29 October/u,
  );
  await button(page, 'End on 28 Oct').click();
  await expect(
    button(page, 'Repeat: Every day, until 28 Oct 2027'),
  ).toBeVisible();
  await expect(preview(page)).not.toContainText('no time');
});

test('a time that has passed offers the next free one', async ({page}) => {
  await startTask(page, 'Call');
  await radio(page, 'Fajr 06:10').click();
  await expect(preview(page)).toContainText('This time has passed');
  await button(page, 'Move to Dhuhr, 12:41').click();
  await expect(preview(page)).toContainText('Fits before Asr');
});

test('a night time from Isha, and a step past midnight, go to the next date', async ({
  page,
}) => {
  await resumeAt(page, '2027-01-06T23:00:00+01:00');
  await startTask(page, 'Call', 'Isha');
  await radio(page, 'Fixed').click();
  await button(page, /^Time \d/).click();
  await pick(page, '00:30');
  await expect(preview(page)).toContainText(
    'The night from Wednesday to Thursday',
  );
  await button(page, /^Time \d/).click();
  await pick(page, '23:55');
  await expect(chip(page, 'Today')).toBeChecked();
  await button(page, 'Increase: Time').click();
  await expect(chip(page, 'Tomorrow')).toBeChecked();
  await expect(preview(page)).toContainText('00:00 – 00:30');
});
