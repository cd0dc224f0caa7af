const {expect, openTab} = require('./app');

/** Buys Premium from any tab, and ends on Today. */
async function buyPremium(page) {
  await openTab(page, /^(Insights|Einblicke)$/);
  await page
    .getByRole('button', {
      name: /^(See your own with Premium|Eigene mit Premium sehen)$/,
    })
    .click();
  const buy = page.getByRole('button', {name: /^(Get Premium|Premium holen)$/});
  await buy.click();
  await expect(buy).toBeHidden();
  await page.getByRole('button', {name: /^(Dismiss|Ausblenden)$/}).click();
  await openTab(page, /^(Today|Heute)$/);
}

module.exports = {buyPremium};
