const {
  test,
  PASSWORD,
  field,
  row,
  plannerSwitch,
  openSignIn,
  signUp,
} = require('./support/account');
const {
  expect,
  onboard,
  button,
  block,
  addTask,
  openMore,
  openTab,
  reload,
} = require('./support/app');

const backToToday = async page => {
  await button(page, 'Back').click();
  await openTab(page, 'Today');
};

async function signOut(page) {
  await row(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

test('a planner reaches a second device, also after being offline', async ({
  page,
  newDevice,
}) => {
  await onboard(page);
  await addTask(page, 'Buy dates');
  await openSignIn(page);
  const {email} = await signUp(page, 'Phone', {planner: true});
  await expect(row(page, 'Up to date')).toBeVisible();

  const tablet = await newDevice();
  await onboard(tablet);
  await openSignIn(tablet);
  await field(tablet, 'Email').fill(email);
  await field(tablet, 'Password').fill(PASSWORD);
  await plannerSwitch(tablet).click();
  await button(tablet, 'Sign in').click();
  await expect(row(tablet, 'Up to date')).toBeVisible();
  await backToToday(tablet);
  await expect(block(tablet, 'Asr')).toContainText('Buy dates');

  await page.context().setOffline(true);
  await backToToday(page);
  await addTask(page, 'Book the hall');
  await openMore(page, 'Settings');
  await expect(row(page, 'You’re offline')).toContainText(
    '1 change is waiting',
  );
  await page.context().setOffline(false);
  await reload(page);
  await expect(row(page, 'Up to date')).toBeVisible();
  await expect(block(tablet, 'Asr')).toContainText('Book the hall');
});

test('the recovery code sets a new password, and the other device keeps its data', async ({
  page,
  newDevice,
}) => {
  await onboard(page);
  await openSignIn(page);
  const {email, code} = await signUp(page, 'Phone');

  const other = await newDevice();
  await onboard(other);
  await openSignIn(other);
  await button(other, 'Sign in').click();
  await expect(other.getByText('Enter an email such as')).toBeVisible();
  await field(other, 'Email').fill(email);
  await field(other, 'Password').fill('not the password');
  await button(other, 'Sign in').click();
  await expect(
    other.getByText('The email or the password is wrong.'),
  ).toBeVisible();
  await button(other, 'Forgot your password?').click();
  await field(other, 'Recovery code').fill(code.toLowerCase());
  await field(other, 'New password').fill('another long password');
  await button(other, 'Set password').click();
  await button(other, 'I have kept it').click();
  await expect(other.getByText(`Signed in as Phone (${email})`)).toBeVisible();

  await reload(page);
  await expect(
    page.getByText('Your data is still on this device').first(),
  ).toBeVisible();
  await row(page, 'Sign in or create an account').click();
  await expect(field(page, 'Email')).toHaveValue(email);
});

test('a second account is asked about the first one’s planner, and can be deleted', async ({
  page,
}) => {
  await onboard(page);
  await openSignIn(page);
  const first = await signUp(page, 'First', {planner: true});
  await signOut(page);
  await row(page, 'Sign in or create an account').click();
  await signUp(page, 'Second');
  await plannerSwitch(page).click();
  await expect(page.getByRole('dialog')).toContainText(first.email);
  await button(page, 'Keep it, without sync').click();
  await expect(plannerSwitch(page)).not.toBeChecked();

  await row(page, 'Delete account').click();
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(row(page, 'Sign in or create an account')).toBeVisible();
});

test('a server address is checked before it is used', async ({
  page,
  baseURL,
}) => {
  await onboard(page);
  await openMore(page, 'Settings');
  await row(page, 'Server').click();
  const use = async address => {
    await field(page, 'Server address').fill(address);
    await button(page, 'Use this server').click();
  };
  await use('http://planner.example.org');
  await expect(page.getByText('Use https://.')).toBeVisible();
  const sameServer = baseURL.replace('127.0.0.1', 'localhost');
  await page.context().setOffline(true);
  await use(sameServer);
  await expect(
    page.getByText('No planner server answers there.'),
  ).toBeVisible();
  await page.context().setOffline(false);
  await use(sameServer);
  await reload(page);
  await expect(row(page, 'Server')).toContainText(sameServer);
  await row(page, 'Sign in or create an account').click();
  await signUp(page, 'Elsewhere');
  await expect(row(page, 'Up to date')).toBeVisible();
});
