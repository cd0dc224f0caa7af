const {
  test,
  expect,
  onboard,
  resumeAt,
  button,
  markPrayer,
  openMore,
  reload,
} = require('./support/app');

const grateful = page => page.getByRole('textbox', {name: /grateful/});
const plan = page => page.getByRole('textbox', {name: /plan next/});

test('acceptance 7: Fajr set to jamaa is saved, and the review shows it', async ({
  page,
}) => {
  await onboard(page);
  await button(page, 'Fajr status: Mark prayer').click();
  await button(page, 'Fajr status: On time').click();
  await page.getByRole('radio', {name: 'In congregation'}).click();
  await reload(page);
  await openMore(page, 'Evening review');
  await expect(button(page, 'Fajr status: In congregation')).toBeVisible();

  await markPrayer(page, 'Dhuhr', 'Late');
  await reload(page);
  await expect(button(page, 'Dhuhr status: Late')).toBeVisible();
});

test('texts are saved as typed, and can be read on later days', async ({
  page,
}) => {
  await onboard(page);
  await openMore(page, 'Evening review');
  await expect(grateful(page)).toBeEditable();
  await grateful(page).pressSequentially('Rain, <b>at last</b>');
  await plan(page).pressSequentially('Call the bank');
  await reload(page);
  await expect(grateful(page)).toHaveValue('Rain, <b>at last</b>');

  await resumeAt(page, '2027-01-07T07:00+01:00');
  await expect(button(page, 'Next day')).toBeEnabled();
  await expect(plan(page)).toHaveValue('Call the bank');
  await button(page, 'Next day').click();
  await expect(plan(page)).toHaveValue('');
  await page.getByRole('button', {name: /^Yesterday Rain, <b>at last/}).click();
  await expect(plan(page)).toHaveValue('Call the bank');
});

test('a text over the limit says how much of it is saved', async ({page}) => {
  await onboard(page);
  await page.goto('/review?date=nonsense');
  await grateful(page).fill('a'.repeat(20_001));
  await expect(page.getByRole('alert')).toHaveText(
    'Only the first 20,000 characters are saved. This has 20,001.',
  );
  await expect(page.getByText(/Wednesday,? 6 January 2027/)).toBeVisible();
});
