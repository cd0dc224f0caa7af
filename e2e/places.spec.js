const {test, expect, NOON, button, field, row} = require('./support/app');

test('a city list that fails to load says so, and can be tried again', async ({
  page,
}) => {
  await page.route('**/cities*.json', route => route.abort(), {times: 1});
  await page.goto('/');
  await field(page, 'City').fill('Paterson NJ');
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await button(page, 'Try again').click();
  await expect(
    button(page, 'Paterson New Jersey, United States'),
  ).toBeVisible();
});

test('a chosen method outlives another city, and the city is named in German', async ({
  page,
}) => {
  await page.goto('/');
  await field(page, 'City').fill('Berlin');
  await row(page, /^Berlin /)
    .first()
    .click();
  await row(page, /Muslim World League/).click();
  await page.getByRole('radio', {name: /^ISNA/}).click();
  await button(page, 'Change').click();
  await field(page, 'City').fill('Cologne');
  await row(page, /^Cologne /).click();
  await expect(row(page, /ISNA/)).toBeVisible();
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await expect(row(page, /^Köln/)).toBeVisible();
  await button(page, 'Los geht’s').click();
  await expect(row(page, /: Köln/)).toBeVisible();
});

test("GPS in Istanbul gives Istanbul's zone on a phone that keeps Berlin's", async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 41.01, longitude: 28.97});
  await page.clock.install({time: new Date(NOON)});
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(button(page, 'Istanbul Europe/Istanbul')).toBeVisible();
  await expect(page.getByText(/^17:5\d$/)).toBeVisible();
});
