const {randomUUID} = require('node:crypto');
const {generateSample} = require('../../src/domain/sample/generateSample');
const {i18n} = require('../../src/i18n');
const {storeSample} = require('../../src/services/db/storeSample');
const {exportText} = require('../../src/store/backup/testing/backupText');
const {openPlanner} = require('../../src/store/testing/openPlanner');
const {PASSWORD} = require('./account');
const {expect, NOON, openTab} = require('./app');

async function sampleBackup(locale) {
  const {services, dispatch} = await openPlanner({at: NOON});
  const sample = generateSample({locale, now: services.now(), weeks: 8});
  await storeSample(services.repository, sample);
  const backup = JSON.parse(await exportText({dispatch}));
  return JSON.stringify({...backup, settings: sample.settings});
}

/** The steps that tours are made of. Controls are named by their text's key. */
function stepsOn(page, locale, look) {
  const t = i18n.getFixedT(locale);
  const front = () => page.getByRole('dialog').or(page.locator('#root')).last();
  const control = (role, name) => {
    const start = name.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return front()
      .getByRole(role, {name: new RegExp(`^${start}($|[ ,:])`)})
      .first();
  };
  const tap = (key, role = 'button', values = {}) =>
    control(role, t(key, values)).click();
  async function close() {
    await tap('common.close');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const back = () => tap('common.back');
  const tab = name => openTab(page, t(`tab.${name}`));
  const type = (key, text) => control('textbox', t(key)).fill(text);

  async function sheet(key, values) {
    await tap(key, 'button', values);
    await expect(page.getByRole('dialog')).toBeVisible();
    await look(key);
    await close();
  }
  async function more(screen) {
    await tab('More');
    await tap(`more.${screen}`);
  }
  async function chooseFile(key, name, text) {
    const chooser = page.waitForEvent('filechooser');
    await tap(key);
    const file = {name, mimeType: 'text/plain', buffer: Buffer.from(text)};
    await (await chooser).setFiles(file);
  }
  /** Without `text`, it chooses eight weeks of sample use. */
  async function chooseBackup(text) {
    const backup = text ?? (await sampleBackup(locale));
    await chooseFile('backup.import', 'backup.json', backup);
    await expect(page.getByRole('dialog')).toBeVisible();
  }
  async function openSample() {
    await page.goto('/settings');
    await chooseBackup();
    await tap('backup.restore');
    await tap('common.dismiss');
    await back();
    await expect(control('button', t('today.addAny'))).toBeVisible();
  }
  async function chooseBerlin() {
    await type('setup.city', 'Berlin');
    await control('button', 'Berlin').click();
  }
  async function signUp() {
    await tap('account.mode.signUp', 'radio');
    await type('account.name', 'Host');
    await type('account.email', `${randomUUID().slice(0, 8)}@example.org`);
    await type('account.password', PASSWORD);
    await tap('account.submit.signUp');
  }

  return {
    ...{page, locale, t, look, control, tap, type, close, back, tab, sheet},
    ...{more, chooseFile, chooseBackup, openSample, chooseBerlin, signUp},
  };
}

module.exports = {stepsOn};
