const {randomUUID} = require('node:crypto');
const {calendarOf} = require('../../src/domain/workCalendar/testing/calendars');
const {i18n} = require('../../src/i18n');
const {expect, NOON, button, reach, resumeAt} = require('./app');
const {buyPremium} = require('./premium');
const {stepsOn} = require('./tourSteps');

/** It leaves no time for Asr. */
const MEETING = calendarOf([
  'UID:a | SUMMARY:Abteilungsbesprechung | DTSTART:20270106T133000 | DURATION:PT3H',
]);

/** Together they show every screen. `look` waits for the text of its second argument. */
const TOURS = {
  async 'a new user'({page, look, tap, tab, back, more, sheet, chooseBerlin}) {
    await page.goto('/');
    await look('welcome', 'setup.useGps');
    await sheet('setup.typeCoordinates');
    await chooseBerlin();
    await look('welcome, with a place', 'setup.preview');
    await sheet('setup.method');
    await tap('setup.start');
    await look('empty Today', 'today.firstTask');
    await tab('Ibadat');
    await look('empty Ibadat', 'ibadat.emptyTitle');
    await tab('Projects');
    await look('no projects', 'projects.emptyTitle');
    await tab('Insights');
    await look('example insights', 'insights.byPrayer');
    await tap('insights.example.unlock');
    await look('paywall', 'paywall.plan.yearly');
    await back();
    await more('Calendar');
    await look('locked calendar', 'calendar.needs.premium.title');
    await back();
    await look('More', 'more.Badges');
    await page.route('**/sqliteWorker*', route => route.abort());
    await page.reload();
    await look('a failed start', 'recovery.failed.title');
  },

  async 'planning a day'({page, t, look, tap, type, back, close, ...steps}) {
    await steps.openSample();
    await look('Today');
    await button(page, t('today.addAny')).click();
    await type('editor.title', 'Quartalsbericht 90 min');
    await look('new task');
    for (const name of ['otherDate', 'repeat', 'reminder', 'priority']) {
      await steps.sheet(`editor.${name}`);
    }
    await tap('editor.modes.before', 'radio');
    await look('before a prayer');
    await tap('editor.modes.fixed', 'radio');
    await look('fixed time');
    await steps.sheet('common.back');
    await type('editor.title', 'Quartalsbericht 13:00-17:00');
    await look('no time for a prayer');
    await button(page, t('common.save')).click();
    await look('Today, with a clash', 'tab.Today');
    await steps.sheet('task.options', {title: 'Quartalsbericht'});
    await steps.control('button', '13:00 Quartalsbericht').click();
    await look('stored task', 'editor.editTitle');
    await steps.sheet('editor.menu');
    await tap('time.start');
    await back();
    await tap('today.changePlace', 'button', {place: 'Berlin'});
    await look('prayer times', 'setup.method');
    await back();
    await steps.more('Time');
    await look('time tracking', 'time.goal');
    await steps.sheet('time.add');
  },

  async 'recovering a day'({page, t, look, tap, close, sheet, ...steps}) {
    await steps.openSample();
    await resumeAt(page, '2027-01-07T17:00:00+01:00');
    await tap('tab.Today', 'tab');
    for (const list of ['carried', 'later']) {
      const count = t(`backlog.${list}Count`, {count: 0}).replace('0', '\\d+');
      await page.getByRole('button', {name: new RegExp(count)}).click();
      await look(list, `backlog.${list}`);
      await close();
    }
    await sheet('replan.open');
    const overdue = page.getByRole('checkbox', {name: /An-Naba/});
    await (await reach(page, overdue)).click();
    await look('a late tick', 'common.undo');
    await steps.more('Settings');
    await tap('workCalendar.add');
    await look('work calendar');
    await page.goto('/own-times');
    await look('own times', 'ownTimes.title');
  },

  async Premium({page, t, look, tap, tab, back, close, more, sheet, ...steps}) {
    await steps.openSample();
    await buyPremium(page);
    await tab('Insights');
    await look('insights', 'insights.byPrayer');
    await steps.control('button', 'Fajr').click();
    await look('tasks behind a bar');
    await close();
    for (const view of ['minutes', 'plan', 'prayers']) {
      await tap(`insights.view.${view}`, 'radio');
      await look(`insights: ${view}`);
    }
    await sheet('insights.counting.title');
    await more('Calendar');
    for (const view of ['days', 'week', 'month']) {
      await tap(`calendar.views.${view}`, 'radio');
      await look(`calendar: ${view}`);
    }
    await back();
    await tap('more.Search');
    await look('search', 'search.priority');
    await sheet('search.priority');
  },

  async 'worship and settings'({
    t,
    look,
    tap,
    tab,
    back,
    close,
    more,
    sheet,
    ...steps
  }) {
    await steps.openSample();
    await tab('Ibadat');
    await look('Ibadat', 'ibadat.starter.witr');
    await sheet('pause.title');
    await steps.control('button', t('ibadat.starter.witr')).click();
    await look('practice', 'ibadat.history');
    await tap('practiceForm.editTitle');
    await look('practice editor', 'practiceForm.prayer');
    await back();
    await back();
    await more('Review');
    await look('review', 'review.past');
    await back();
    await tap('more.Badges');
    await look('badges', 'badges.unit');
    await back();
    await tap('more.Settings');
    await look('settings', 'settings.about');
    await sheet('settings.adjustments');
    await sheet('account.server.title');
    await steps.chooseBackup();
    await look('import');
    await close();
    await steps.chooseBackup('{');
    await look('refused import');
  },

  async 'a shared project'({
    page,
    locale,
    t,
    look,
    tap,
    type,
    tab,
    back,
    close,
    sheet,
    ...steps
  }) {
    await steps.openSample();
    await buyPremium(page);
    await tab('Projects');
    await look('projects');
    await steps.control('button', locale === 'en' ? 'Work' : 'Arbeit').click();
    await look('project', 'milestones.title');
    await sheet('projects.options');
    await sheet('milestones.add');
    await back();
    await tap('projects.new');
    await type('naming.name', 'Iftar');
    await look('new project');
    await tap('common.save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await steps.control('button', 'Iftar').click();
    await tap('sharing.share');
    await tap('account.submit.signIn');
    await look('sign-in, with errors', 'account.error.email');
    await steps.signUp();
    await look('recovery code', 'account.code.saved');
    await tap('account.code.saved');
    await tap('sharing.share');
    const link = await page.getByText(/\/join\/\w+$/).textContent();
    await look('invite link');
    await close();
    await look('shared project', 'sharing.owner');
    await page.goto(link);
    await look('invitation', 'join.open');
    await page.goto('/settings');
    await look('settings, signed in', 'account.signOut.title');
    for (const action of ['change', 'signOut', 'remove']) {
      await sheet(`account.${action}.title`);
    }
  },

  async 'the editor’s questions'({t, look, tap, type, close, sheet, ...steps}) {
    await steps.openSample();
    await buyPremium(steps.page);
    await button(steps.page, t('today.addAny')).click();
    await tap('common.save');
    await look('no title', 'editor.titleRequired');
    await type('editor.title', 'Einkaufen');
    await type('checklist.add', '- [x] Datteln\n- Milch\n- Fladenbrot');
    await look('checklist');
    await sheet('checklist.arrange', {text: 'Milch'});
    await sheet('editor.newProject');
    await tap('editor.modes.offset', 'radio');
    await steps.control('radio', 'Fajr').click();
    await sheet('when.countFrom');
    await tap('editor.repeat');
    await tap('repeat.units.month', 'radio');
    await look('a monthly rule', 'repeat.interval');
    await close();
    await type('editor.title', '- Anrufen\n- Einkaufen 45 min\n- Sport 15:30');
    await sheet('editor.makeTasks', {count: 3});
  },

  async 'a working day'({page, t, look, tap, back, close, sheet, ...steps}) {
    await steps.openSample();
    await steps
      .control('button', t('markSheet.label', {prayer: 'Dhuhr', status: ''}))
      .click({delay: 700});
    await look('prayer status', 'mark.missed');
    await close();
    await steps.more('Settings');
    await tap('workCalendar.add');
    await steps.chooseFile('workCalendar.importFile', 'work.ics', MEETING);
    await look('imported calendar', 'workCalendar.remove');
    await sheet('workCalendar.remove');
    await back();
    await back();
    await steps.tab('Today');
    await (
      await reach(page, page.getByText(t('today.findTime'), {exact: true}))
    ).click();
    await look('find time');
    await close();
    await steps.control('button', '13:30 Abteilungsbesprechung').click();
    await look('meeting', 'workCalendar.readOnly');
    await close();
    await steps.more('Review');
    await sheet('search.allReviews');
    await back();
    await tap('more.Time');
    await sheet('time.weekStart');
    await tap('time.add');
    await tap('time.chooseTask');
    await look('task of a time entry', 'time.findTask');
  },

  async 'behind the insights'({page, t, look, tap, close, sheet, ...steps}) {
    await steps.openSample();
    await buyPremium(page);
    await steps.tab('Insights');
    await sheet('insights.filter');
    const findings = page
      .getByRole('group', {name: t('insights.finding.title')})
      .getByRole('button');
    await findings.last().click();
    await look('findings', 'insights.finding.fewer');
    for (const finding of (await findings.all()).slice(0, -1)) {
      await finding.click();
      await look('behind a finding');
      await close();
    }
    for (const view of ['plan', 'prayers']) {
      await tap(`insights.view.${view}`, 'radio');
      await sheet('prayer.fajr');
    }
    await steps.more('Calendar');
    await tap('calendar.views.week', 'radio');
    await page
      .getByRole('button', {name: /\b6\.? Jan/})
      .first()
      .click();
    await look('a day’s list');
    await close();
    await steps.back();
    await tap('more.Search');
    await tap('search.status.open', 'radio');
    await look('filtered search', 'search.saveFilter');
    await sheet('search.saveFilter');
  },

  async 'the sheets of Settings'({look, tap, sheet, ...steps}) {
    await steps.openSample();
    await steps.more('Settings');
    for (const key of [
      'sleep.title',
      'reminders.appointments',
      'join.paste.title',
    ]) {
      await sheet(key);
    }
    await tap('account.open');
    await tap('account.mode.signUp', 'radio');
    await look('sign-up', 'account.name');
  },

  async 'a mosque’s admin'({
    page,
    look,
    tap,
    type,
    back,
    close,
    sheet,
    ...steps
  }) {
    await page.goto('/');
    await steps.chooseBerlin();
    await tap('setup.start');
    await steps.more('Settings');
    await tap('mosqueAdmin.open');
    await tap('mosqueAdmin.signIn');
    await steps.signUp();
    await tap('account.code.saved');
    await tap('mosqueAdmin.add');
    const name = `Islamisches Kulturzentrum ${randomUUID().slice(0, 8)}`;
    await type('mosqueAdmin.name', name);
    await steps.chooseBerlin();
    await look('new mosque');
    await tap('mosqueAdmin.create');
    await tap('timetable.calculate');
    await look('calculated times', 'timetable.fillAdhans');
    await tap('timetable.fillAdhans');
    await look('timetable', 'timetable.mosque.review');
    await sheet('timetable.byRule');
    await sheet('timetable.import');
    await page.getByRole('button', {name: /\b6\.? Jan/}).click();
    await look('a day’s times');
    await close();
    await tap('timetable.mosque.review');
    await look('publishing');
    await tap('timetable.mosque.publish');
    await expect(page.getByRole('dialog')).toBeHidden();
    await back();
    await look('your mosques', 'mosqueAdmin.details');
    await tap('mosqueAdmin.details');
    await look('mosque details', 'mosqueAdmin.admins');
    await page.goto('/');
    await tap('today.changePlace', 'button', {place: 'Berlin'});
    await tap('mosque.find');
    await type('mosque.searchLabel', name);
    await steps.control('button', name).waitFor();
    await look('mosque search');
    await steps.control('button', name).click();
    await back();
    await look('Today, by the mosque', 'source.mosque');
  },
};

/** Walks through a tour's screens, and awaits `visit(name)` on each. */
async function walk(tour, page, locale, visit) {
  async function look(name, shownKey) {
    if (shownKey) {
      const text = page.getByText(i18n.t(shownKey, {lng: locale}));
      await expect(text.filter({visible: true}).first()).toBeVisible();
    }
    await expect(
      page.getByRole('progressbar', {
        name: i18n.t('common.loading', {lng: locale}),
      }),
    ).toHaveCount(0);
    await visit(name);
  }
  await page.clock.install({time: new Date(NOON)});
  await TOURS[tour](stepsOn(page, locale, look));
}

module.exports = {TOUR_NAMES: Object.keys(TOURS), walk};
