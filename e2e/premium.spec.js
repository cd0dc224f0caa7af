const {
  test,
  expect,
  onboard,
  button,
  openTab,
  openMore,
  reload,
} = require('./support/app');
const {buyPremium} = require('./support/premium');

const UNLOCK = 'See your own with Premium';

async function setStore(page, behaviour) {
  await page.getByRole('button', {name: /^Test store/}).click();
  await page.getByRole('radio', {name: behaviour}).click();
}

test('a free user sees a labelled example that leads to the paywall', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Insights');
  await expect(page.getByText(/example with made-up data/)).toBeVisible();
  await expect(page.getByText('Example', {exact: true}).first()).toBeVisible();
  await expect(button(page, 'Export as CSV')).toBeHidden();
  await page.getByRole('button', {name: /^Fajr: \d+ tasks/}).click();
  await expect(page.getByText(/nothing is charged/)).toBeVisible();
  await expect(page.getByRole('radio', {name: /^Monthly/})).toBeVisible();
  await expect(page.getByRole('radio', {name: /^Yearly/})).toBeChecked();
  await expect(page.getByRole('button', {name: /^Test store/})).toBeHidden();
});

test('only a purchase that goes through gives Premium', async ({page}) => {
  await page.addInitScript(() => Object.assign(window, {TEST_STORE: true}));
  await onboard(page);
  await openTab(page, 'Insights');
  await button(page, UNLOCK).click();
  const buy = button(page, 'Get Premium');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toHaveText(/no earlier purchase/);
  await setStore(page, 'Purchases are cancelled');
  await buy.click();
  await expect(page.getByRole('alert')).toHaveText(/was cancelled/);
  await setStore(page, 'Purchases fail');
  await buy.click();
  await expect(page.getByRole('alert')).toHaveText(/nothing has changed/);

  await setStore(page, 'Purchases are slow');
  await buy.click();
  await expect(buy).toHaveAttribute('aria-busy', 'true');
  await expect(
    page.getByText('Your insights begin with one tick'),
  ).toBeVisible();
  await reload(page);
  await expect(
    page.getByText('Your insights begin with one tick'),
  ).toBeVisible();
});

test('Settings shows the status, and Premium can be ended', async ({page}) => {
  await onboard(page);
  await buyPremium(page);
  await openMore(page, 'Settings');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your Premium was restored.')).toBeVisible();
  await page.getByRole('button', {name: /^Premium is on/}).click();
  await button(page, 'End Premium').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', {name: /^Free version/})).toBeVisible();
});
