const {randomUUID} = require('node:crypto');
const {test: base, expect, button, openMore, field} = require('./app');

const PASSWORD = 'a long enough password';

/** `newDevice` opens a page with storage of its own. */
const test = base.extend({
  newDevice: async ({browser}, run) => {
    const pages = [];
    const errors = [];
    await run(async () => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', error => errors.push(error.stack));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },
});

const row = (page, name) => page.getByRole('button', {name: new RegExp(name)});
const plannerSwitch = page =>
  page.getByRole('switch', {name: /Sync my planner/});

async function openSignIn(page) {
  await openMore(page, 'Settings');
  await row(page, 'Sign in or create an account').click();
}

/** Fills in the open sign-in screen as a new user. */
async function signUp(page, name, {planner = false} = {}) {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  await page.getByRole('radio', {name: 'I’m new'}).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  if (planner) {
    await plannerSwitch(page).click();
  }
  await button(page, 'Create account').click();
  const code = await page.getByText(/^(\w{4}-){4}\w{4}$/).textContent();
  await button(page, 'I have kept it').click();
  return {email, code};
}

module.exports = {
  test,
  PASSWORD,
  field,
  row,
  plannerSwitch,
  openSignIn,
  signUp,
};
