const {test, expect, onboard, button, block, reload} = require('./support/app');
const {
  field,
  chip,
  radio,
  row,
  preview,
  startTask,
  addProject,
  withProject,
  countTaps,
  saveAndGo,
} = require('./support/editor');

test.beforeEach(({page}) => onboard(page));

test('any task takes two taps with the short syntax', async ({page}) => {
  await withProject(page);
  const taps = await countTaps(page, async () => {
    await startTask(
      page,
      'Call the bank 30 min after Asr for 20 min tomorrow #Work !high',
      'Maghrib',
    );
    await expect(preview(page)).toContainText('14:23 – 14:43');
    await button(page, 'Save').click();
  });
  expect(taps).toBe(2);
  await button(page, 'Next day').click();
  await expect(
    row(block(page, 'Asr'), 'Call the bank.*High · Work'),
  ).toBeVisible();
});

test('a task with a date, a project and a priority takes six taps without it', async ({
  page,
}) => {
  await withProject(page);
  const taps = await countTaps(page, async () => {
    await startTask(page, 'Report');
    await chip(page, 'Tomorrow').click();
    await chip(page, 'Work').click();
    await button(page, 'Priority').click();
    await radio(page, 'High').click();
    await button(page, 'Save').click();
  });
  expect(taps).toBe(6);
  await button(page, 'Next day').click();
  await expect(row(block(page, 'Asr'), 'Report.*High · Work')).toBeVisible();
});

test('a recognised part turns back into text, and a saved title stays text', async ({
  page,
}) => {
  await startTask(page, 'Watch See You Tomorrow');
  await page.getByRole('button', {name: 'Keep “Tomorrow” as text'}).click();
  await button(page, 'Save').click();
  await row(page, 'Watch See You Tomorrow').click();
  await expect(chip(page, 'Today')).toBeChecked();
  await button(page, 'Back').click();
  await expect(row(page, 'Watch See You Tomorrow')).toBeVisible();
});

test('a draft survives a kill, and no task exists until Save', async ({
  page,
}) => {
  await startTask(page, 'رسالة إلى أمي');
  await field(page, 'Notes').fill('Ask about Eid');
  await field(page, 'Add item').fill('Buy sta');
  await page.waitForTimeout(300);
  await page.goto('/');
  await expect(field(page, 'Title')).toHaveValue('رسالة إلى أمي');
  await expect(field(page, 'Title')).toHaveCSS('direction', 'rtl');
  await expect(field(page, 'Notes')).toHaveValue('Ask about Eid');
  await expect(field(page, 'Add item')).toHaveValue('Buy sta');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await reload(page);
  await expect(button(page, 'Add a task after Asr')).toBeVisible();
  await expect(row(page, '')).toHaveCount(0);
});

test('errors stand at their fields, and the first gets the focus', async ({
  page,
}) => {
  await startTask(page, '');
  await field(page, 'Duration').fill('601');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Give the task a title.',
    'Enter a whole number from 5 to 600.',
  ]);
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Long\n');
  await expect(field(page, 'Duration')).toBeFocused();
});

test('a failed save keeps the form, and a double tap makes one task', async ({
  page,
}) => {
  await startTask(page, 'Once');
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (request) {
      request.batch?.push(['INSERT INTO missing VALUES (1)']);
      Worker.prototype.postMessage = request.batch
        ? post
        : Worker.prototype.postMessage;
      post.call(this, request);
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(field(page, 'Title')).toHaveValue('Once');
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(row(page, 'Once')).toHaveCount(1);
  await reload(page);
  await expect(row(page, 'Once')).toHaveCount(1);
});

test('an earlier title lends its habits; tasks can be chained, copied and deleted', async ({
  page,
}) => {
  await startTask(page, 'Gym asr+20 for 45 min');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(page.getByRole('status')).toContainText('Saved for Today: Gym');
  await expect(button(page, 'Dismiss')).toBeHidden();
  await page.keyboard.type('gy');
  await button(page, 'As before: Gym · Asr +20 · 45 min').click();
  await expect(preview(page)).toContainText('Overlaps “Gym” by 45 min');
  await button(page, 'Save').click();

  await button(page, 'Options for Gym').first().click();
  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Gym')).toHaveCount(3);
  await row(page, 'Gym').first().click();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete “Gym”?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(row(page, 'Gym')).toHaveCount(2);
});

test('a fourth project leads to the paywall, and the draft waits', async ({
  page,
}) => {
  await startTask(page, 'Plan');
  for (const name of ['A', 'B', 'C']) {
    await addProject(page, name);
  }
  await button(page, 'New project').click();
  await expect(page).toHaveURL(/feature=projects/);
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('Plan');
});

test('a task can be made with the keyboard alone', async ({page}) => {
  await button(page, 'Add a task after Asr').focus();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Typed');
  await expect(preview(page)).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Space']) {
    await page.keyboard.press(key);
  }
  await field(page, 'Title').press('Enter');
  await expect(row(block(page, 'Maghrib'), 'Typed')).toBeVisible();
});

test('a typed "tomorrow" keeps its day in a draft', async ({page}) => {
  await startTask(page, 'Pay bill tomorrow');
  await page.waitForTimeout(300);
  await page.clock.setSystemTime(new Date('2027-01-07T09:00:00+01:00'));
  await page.goto('/');
  await expect(field(page, 'Title')).toHaveValue('Pay bill');
  await expect(chip(page, 'Today')).toBeChecked();
});

test('a date within the week shows on one chip, and Later takes the task off the day', async ({
  page,
}) => {
  await startTask(page, 'Call on Saturday');
  await expect(block(page, 'Date').getByText('Sat 9 Jan')).toHaveCount(1);
  await chip(page, 'Later').click();
  await saveAndGo(page);
  await expect(button(page, /^1 later/i)).toBeVisible();
});

test('a repeat that cannot be taken is named, and asked about before a single task is saved', async ({
  page,
}) => {
  await startTask(page, 'Pills every 3 hours');
  await expect(page.getByRole('status')).toContainText(
    'cannot repeat like “every 3 hours”',
  );
  await page.keyboard.press('Enter');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Save as a single task').click();
  await expect(row(page, 'Pills every 3 hours')).toBeVisible();
});

test('a deadline is asked about, with no word of a repeat', async ({page}) => {
  await startTask(page, 'Send timesheet by noon');
  await button(page, 'Save').click();
  await button(page, 'Save as it stands').click();
  await expect(row(page, 'Send timesheet by noon')).toBeVisible();
});

test('"#" offers the projects', async ({page}) => {
  await withProject(page);
  await startTask(page, 'Report #w');
  await button(page, 'Project: Work').click();
  await expect(field(page, 'Title')).toHaveValue('Report #Work ');
  await expect(chip(page, 'Work')).toBeChecked();
});

test('three pasted lines are offered as three tasks, and a flood of spaces as none', async ({
  page,
}) => {
  await startTask(page, '');
  await field(page, 'Title').fill(`${' '.repeat(200_000)}a`);
  await expect(field(page, 'Title')).toHaveValue(' a');
  await field(page, 'Title').fill(
    '- Call mum\n- Shop for 45 min\n- Gym at 15:30',
  );
  await button(page, 'Make 3 tasks').click();
  await button(page, 'Save 3 tasks').click();
  await expect(row(page, '(Call mum|Shop|Gym),')).toHaveText([
    /14:07/,
    /14:37/,
    /15:30/,
  ]);
});

test('an appointment takes the usual reminder, which can be changed', async ({
  page,
}) => {
  await startTask(page, 'Dentist at 15:00');
  await button(page, 'Reminder: 10 min before').click();
  await radio(page, '1 h before').click();
  await saveAndGo(page);
  await row(page, 'Dentist').click();
  await expect(button(page, 'Reminder: 1 h before')).toBeVisible();
});

test('with three projects and every option set, the checklist is in sight', async ({
  page,
}) => {
  await startTask(page, 'Gym');
  for (const name of ['Warehouse rota', 'Family matters', 'Evening classes']) {
    await addProject(page, name);
  }
  await field(page, 'Title').fill(
    'Gym Mon, Wed, Fri, Sat remind me 90 min before !medium',
  );
  const topOf = async control => (await control.boundingBox()).y;
  const priority = button(page, 'Priority: Medium');
  await expect(priority).toBeVisible();
  expect(await topOf(priority)).toBe(await topOf(button(page, /^Repeat: /)));
  expect(await topOf(button(page, 'New project'))).toBe(
    await topOf(chip(page, 'Evening classes')),
  );
  await expect(chip(page, 'Evening classes')).toBeInViewport({ratio: 1});
  await expect(field(page, 'Add item')).toBeInViewport({ratio: 1});
});

test('a letter typed in the instant that the title takes focus stays first', async ({
  page,
}) => {
  await page.addInitScript(() =>
    addEventListener(
      'focusin',
      ({target}) =>
        // After React has drawn the field, and before its effects have run.
        queueMicrotask(() => {
          target.dispatchEvent(new KeyboardEvent('keydown', {bubbles: true}));
          document.execCommand('insertText', false, 'P');
        }),
      {once: true},
    ),
  );
  await page.goto('/task');
  await expect(field(page, 'Title')).toHaveValue('P');
  await page.keyboard.type('ay');
  await expect(field(page, 'Title')).toHaveValue('Pay');
});
