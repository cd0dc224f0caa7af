const {readFileSync} = require('node:fs');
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
  reach,
  addTask,
  openMore,
  openTab,
  reload,
  tickBox,
} = require('./support/app');

const backToToday = async page => {
  await button(page, 'Back').click();
  await openTab(page, 'Today');
};

const dialog = page => page.getByRole('dialog');

async function signIn(page, email, password = PASSWORD) {
  await row(page, 'Sign in or create an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByText(/^Signed in as/)).toBeVisible();
}

/** A new planner with one task, and a new account for it. */
async function signUpWith(page, title, name, options) {
  await onboard(page);
  await addTask(page, title);
  await openSignIn(page);
  return signUp(page, name, options);
}

async function signOut(page) {
  await row(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

test('a planner reaches a second device, also after being offline', async ({
  page,
  newDevice,
}) => {
  const {email} = await signUpWith(page, 'Buy dates', 'Phone', {planner: true});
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
  await expect(await reach(tablet, tickBox(tablet, 'Buy dates'))).toBeVisible();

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
  await expect(tickBox(tablet, 'Book the hall')).toBeVisible();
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

test('a second account gets its own planner, and the first comes back whole', async ({
  page,
}) => {
  const first = await signUpWith(page, 'Private errand', 'First', {
    planner: true,
  });
  await signOut(page);
  await row(page, 'Sign in or create an account').click();
  const second = await signUp(page, 'Second', {planner: true});
  await expect(row(page, `Planner of ${first.email}`)).toBeVisible();
  await backToToday(page);
  await addTask(page, 'Other errand');
  await expect(tickBox(page, 'Other errand')).toBeVisible();
  await expect(tickBox(page, 'Private errand')).toHaveCount(0);

  await openMore(page, 'Settings');
  await signOut(page);
  await signIn(page, first.email);
  await expect(plannerSwitch(page)).toBeChecked();
  await row(page, `Planner of ${second.email}`).click();
  await button(dialog(page), 'Remove from this device').click();
  await expect(dialog(page).last()).toContainText('lost for good');
  await button(dialog(page).last(), 'Remove from this device').click();
  await expect(row(page, 'Planner of')).toHaveCount(0);
  await page.goto('/');
  await expect(
    await reach(page, tickBox(page, 'Private errand')),
  ).toBeVisible();
  await expect(tickBox(page, 'Other errand')).toHaveCount(0);
});

test('signing out can remove the planner, and says what was never sent', async ({
  page,
}) => {
  await signUpWith(page, 'Private errand', 'First');
  await row(page, 'Sign out').click();
  await button(page, 'Sign out and remove the planner').click();
  await expect(page.getByText(/entr(y was|ies were) never sent/)).toBeVisible();
  await button(page, 'Remove from this device').click();
  await expect(field(page, 'City')).toBeVisible();
});

test('a signed-in user changes the password and gets a new recovery code', async ({
  page,
}) => {
  await onboard(page);
  await openSignIn(page);
  const {email, code} = await signUp(page, 'Phone');
  await row(page, 'New recovery code').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Make a new code').click();
  await expect(page.getByText(/^(\w{4}-){4}\w{4}$/)).not.toHaveText(code);
  await button(page, 'I have kept it').click();

  await row(page, 'Change password').click();
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'New password').fill('short');
  await button(page, 'Set password').click();
  await expect(page.getByText('Use 8 to 200 characters.')).toBeVisible();
  await field(page, 'New password').fill('another long password');
  await button(page, 'Set password').click();
  await expect(page.getByText('Your password has been changed.')).toBeVisible();
  await signOut(page);
  await signIn(page, email, 'another long password');
});

test('deleting an account offers to fetch the planner that only the server has', async ({
  page,
  newDevice,
}) => {
  const {email} = await signUpWith(page, 'Buy dates', 'Phone', {planner: true});
  await expect(row(page, 'Up to date')).toBeVisible();

  const tablet = await newDevice();
  await onboard(tablet);
  await openMore(tablet, 'Settings');
  await signIn(tablet, email);
  await row(tablet, 'Delete account').click();
  await expect(dialog(tablet)).toContainText(
    'only the server has will be lost',
  );
  await button(tablet, 'Fetch them first').click();
  await expect(dialog(tablet)).toContainText('is on this device now');
  await field(tablet, 'Password').fill('not the password');
  await button(tablet, 'Delete for good').click();
  await expect(tablet.getByText('That is not your password.')).toBeVisible();
  await field(tablet, 'Password').fill(PASSWORD);
  await button(tablet, 'Delete for good').click();
  await expect(row(tablet, 'Sign in or create an account')).toBeVisible();
  await backToToday(tablet);
  await expect(await reach(tablet, tickBox(tablet, 'Buy dates'))).toBeVisible();
});

test('a server of another protocol is named, and the log can be shared', async ({
  page,
}) => {
  await onboard(page);
  await addTask(page, 'Private errand');
  await page.route('**/sync', route =>
    route.fulfill({
      status: 426,
      json: {code: 'appTooOld', message: '', protocol: 99},
    }),
  );
  await openSignIn(page);
  await signUp(page, 'Phone', {planner: true});
  await expect(
    page.getByText('Update this app to go on syncing'),
  ).toBeVisible();
  await expect(row(page, 'Sync failed')).toContainText('waiting to be sent');
  const download = page.waitForEvent('download');
  await button(page, 'Share the log').click();
  const log = readFileSync(await (await download).path(), 'utf8');
  expect(log).toContain('sync: ApiError: appTooOld');
  expect(log).not.toMatch(/errand|http|example/);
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
  await expect(row(page, 'Shared projects are up to date')).toBeVisible();
});
