const {
  test,
  PASSWORD,
  field,
  row,
  openSignIn,
  signUp,
} = require('./support/account');
const {expect, onboard, button, openTab, tickBox} = require('./support/app');
const {recordNotifications} = require('./support/notifications');
const {buyPremium} = require('./support/premium');

/** Ends on the new project's page. */
async function newProject(page) {
  await openTab(page, 'Projects');
  await button(page, 'New project').first().click();
  await field(page, 'Name').fill('Iftar');
  await field(page, 'Name').press('Enter');
  await row(page, 'Iftar').click();
}

async function addProjectTask(page, title) {
  await button(page, 'Add a task').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
}

/** A Premium owner's shared project with one task. Gives the invite link. */
async function share(page) {
  await onboard(page);
  await buyPremium(page);
  await newProject(page);
  await addProjectTask(page, 'Buy dates');
  await button(page, 'Share').click();
  await signUp(page, 'Host');
  await button(page, 'Share').click();
  const link = await page.getByText(/\/join\/\w+$/).textContent();
  await button(page, 'Close').click();
  return link;
}

/** Opens a link as someone without an account, up to the Join button. */
async function openInvite(page, link, name) {
  await onboard(page);
  await page.goto(link);
  await button(page, 'Sign in or create an account').click();
  await signUp(page, name);
}

test('acceptance 8: a second account joins by link, sees the tasks and is told of an assignment', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  const guest = await newDevice();
  await recordNotifications(guest, {permission: 'granted'});
  await openInvite(guest, link, 'Guest');
  await expect(guest.getByText('Iftar', {exact: true})).toBeVisible();
  await button(guest, 'Join').click();
  await expect(guest.getByRole('heading', {name: 'Iftar'})).toBeVisible();
  await expect(tickBox(guest, 'Buy dates')).toBeVisible();

  await expect(button(page, 'Remove Guest')).toBeVisible();
  await row(page, '^Buy dates').click();
  await page.getByRole('checkbox', {name: 'Guest'}).click();
  await button(page, 'Save').click();

  await expect(guest.getByText('Host assigned you “Buy dates”')).toBeVisible();
  await expect
    .poll(() =>
      guest.evaluate(() => window.shown.map(each => [each.title, each.body])),
    )
    .toEqual([['Buy dates', 'Host assigned this to you in Iftar.']]);
  await guest.evaluate(() => window.shown[0].onclick());
  await expect(field(guest, 'Title')).toHaveValue('Buy dates');
  await expect(
    guest.getByRole('checkbox', {name: 'Guest (you)'}),
  ).toBeChecked();
});

test('a used link has expired, and a removed member loses the project', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  const [guest, late] = [await newDevice(), await newDevice()];
  await openInvite(guest, link, 'Guest');
  await button(guest, 'Join').click();
  await expect(button(guest, 'Leave project')).toBeVisible();

  await onboard(late);
  await openSignIn(late);
  await signUp(late, 'Late');
  await row(late, 'Join with a link').click();
  await field(late, 'Invite link').fill(`Come and help: ${link}`);
  await button(late, 'Continue').click();
  await expect(late.getByText('Invite expired')).toBeVisible();

  await button(page, 'Remove Guest').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Guest')).toBeHidden();
  await expect(guest.getByRole('heading', {name: 'Iftar'})).toBeHidden();
  await guest.goto('/');
  await expect(button(guest, 'Add a task')).toBeVisible();
  await expect(guest.getByText('Buy dates')).toBeHidden();
});

test('offline, sharing and joining say so, and work afterwards', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  await page.context().setOffline(true);
  await button(page, 'Invite someone').click();
  await expect(page.getByText('You’re offline')).toBeVisible();

  const guest = await newDevice();
  await openInvite(guest, link, 'Guest');
  await expect(button(guest, 'Join')).toBeVisible();
  await guest.context().setOffline(true);
  await button(guest, 'Join').click();
  await expect(guest.getByText('You’re offline')).toBeVisible();
  await guest.context().setOffline(false);
  await button(guest, 'Join').click();
  await button(guest, 'Leave project').click();
  await button(guest, 'Leave').click();
  await expect(guest.getByRole('heading', {name: 'Projects'})).toBeVisible();
  await expect(row(guest, 'Iftar')).toBeHidden();
});

test('someone who has never opened the app can join', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  const guest = await newDevice();
  await guest.goto(link);
  await button(guest, 'Sign in or create an account').click();
  await signUp(guest, 'Guest');
  await button(guest, 'Join').click();
  await expect(tickBox(guest, 'Buy dates')).toBeVisible();
  await button(guest, 'Back').click();
  await expect(field(guest, 'City')).toBeVisible();
});

test('the owner revokes a link', async ({page, newDevice}) => {
  const link = await share(page);
  await button(page, 'Open invites').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('No link is waiting')).toBeVisible();
  const guest = await newDevice();
  await openInvite(guest, link, 'Guest');
  await expect(guest.getByText('Invite expired')).toBeVisible();
});

test('a member keeps the project of an owner whose account is gone', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  const guest = await newDevice();
  await openInvite(guest, link, 'Guest');
  await button(guest, 'Join').click();
  await expect(button(guest, 'Leave project')).toBeVisible();
  await page.goto('/settings');
  await row(page, 'Delete account').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete for good').click();

  await expect(
    guest.getByText('All of it is still on this device'),
  ).toBeVisible();
  await button(guest, 'Keep as my own').click();
  await button(guest, 'Keep').click();
  await expect(button(guest, 'Share')).toBeVisible();
  await expect(tickBox(guest, 'Buy dates')).toBeVisible();
});

test('sharing needs Premium', async ({page}) => {
  await onboard(page);
  await newProject(page);
  await button(page, 'Share').click();
  await expect(button(page, 'Get Premium')).toBeVisible();
});

test('a member reads the milestones, and only the owner deletes the project', async ({
  page,
  newDevice,
}) => {
  const link = await share(page);
  await button(page, 'Add a milestone').click();
  await field(page, 'Name').fill('Hall booked');
  await field(page, 'Name').press('Enter');
  const guest = await newDevice();
  await openInvite(guest, link, 'Guest');
  await button(guest, 'Join').click();
  await expect(guest.getByText('Hall booked')).toBeVisible();
  await expect(button(guest, 'Project options')).toBeHidden();

  await button(page, 'Project options').click();
  await button(page, 'Delete project').click();
  await button(page, 'Delete project').click();
  await expect(guest.getByText('This project is not here')).toBeVisible();
  await openTab(page, 'Today');
  await expect(tickBox(page, 'Buy dates')).toBeVisible();
});
