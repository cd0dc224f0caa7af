import {readQuickEntry} from './readQuickEntry';

const context = {
  today: '2027-01-06', // a Wednesday
  projects: [
    {id: 'work', name: 'Work'},
    {id: 'trip', name: 'Work Trip'},
    {id: 'office', name: 'Büro'},
    {id: 'home', name: '🏠 Home'},
    {id: 'c', name: 'C'},
    {id: 'cpp', name: 'C++'},
    {id: 'quran', name: 'قرآن'},
  ],
};

const inWindow = anchorPrayer => ({anchorPrayer, anchorMode: 'window'});
const offset = (anchorPrayer, offsetMin) => ({
  anchorPrayer,
  anchorMode: 'offset',
  offsetMin,
});
const at = fixedTime => ({anchorMode: 'fixed', fixedTime});
const lasts = durationMin => ({durationMin});
const on = date => ({date: date.length === 5 ? `2027-${date}` : date});
const daily = {recurrence: 'daily'};
const weekly = {recurrence: 'weekly'};

/** What stands in «marks» is read; the rest is the title. */
const READ = {
  en: [
    ['Walk «after the Asr prayer»', inWindow('asr')],
    ['Walk «right after Maghrib»', inWindow('maghrib')],
    ['«After Fajr» go running', inWindow('fajr')],
    ['Walk «after Salat al-Asr»', inWindow('asr')],
    ['Walk «after salatul fajr»', inWindow('fajr')],
    ['Walk «after Zohar namaz»', inWindow('dhuhr')],
    ['Walk «after the evening prayer»', inWindow('maghrib')],
    ['Call Isha «after Isha»', inWindow('isha')],
    ['Suhoor «before Fajr»', inWindow('isha')],
    ['Suhoor «tomorrow» «before Fajr»', inWindow('isha'), on('01-06')],
    [
      'Suhoor «every Monday» «before Fajr»',
      inWindow('isha'),
      on('01-10'),
      weekly,
    ],
    ['Cook «by Maghrib»', inWindow('asr')],
    ['Study «from Asr to Maghrib»', inWindow('asr')],
    ['Study «after Asr before Maghrib»', inWindow('asr')],
    ['Sleep «between Isha and Fajr»', inWindow('isha')],
    ["Lunch «after Jumu'ah»", inWindow('dhuhr'), on('01-08')],
    ['Lunch «after Friday prayer»', inWindow('dhuhr'), on('01-08')],
    ['Lunch «after Jummah» «next week»', inWindow('dhuhr'), on('01-15')],
    [
      'Ghusl «before Jumuah» «every week»',
      inWindow('fajr'),
      on('01-08'),
      weekly,
    ],
    ['Dhikr «after every Fajr»', inWindow('fajr'), daily],
    ['Iftar «at Maghrib»', offset('maghrib', 0)],
    ['Walk «half an hour after Asr»', offset('asr', 30)],
    ['Walk «1h30 after Asr»', offset('asr', 90)],
    ['Walk «an hour and a half after Dhuhr»', offset('dhuhr', 90)],
    ['Walk «1 hour 15 minutes after Fajr»', offset('fajr', 75)],
    ['Walk «ten minutes after Isha»', offset('isha', 10)],
    ['Walk «45m after Isha»', offset('isha', 45)],
    ['Walk «Asr + 1h»', offset('asr', 60)],
    ['Walk «4 hours after Fajr»', offset('fajr', 240)],
    ['Call Jan «20 min after Asr»', offset('asr', 20)],
    ['Read «for 20 min» «after Fajr»', lasts(20), inWindow('fajr')],
    ['Read «for 20 min» «before Maghrib»', lasts(20), inWindow('asr')],
    ['Read «after Fajr» «20 min»', lasts(20), inWindow('fajr')],
    ['Gym «45 min»', lasts(45)],
    ['Gym «1h30m»', lasts(90)],
    ['Gym «2h»', lasts(120)],
    ['Gym «for an hour»', lasts(60)],
    ['Gym «for half an hour»', lasts(30)],
    ['Gym «for a quarter of an hour»', lasts(15)],
    ['Gym «for two and a half hours»', lasts(150)],
    ['Gym «for 30m»', lasts(30)],
    ['Meditate «10 min» «daily»', lasts(10), daily],
    ['Pay rent «today»', on('01-06')],
    ['«Tomorrow» pay rent', on('01-07')],
    ['Pay rent «the day after tomorrow»', on('01-08')],
    ['Pay rent «on Friday»', on('01-08')],
    ['Pay rent «by Friday»', on('01-08')],
    ['Pay rent «fri»', on('01-08')],
    ['Pay rent «on Sat»', on('01-09')],
    ['Pay rent «this Friday»', on('01-08')],
    ['Pay rent «next Friday»', on('01-15')],
    ['Pay rent «next Monday»', on('01-11')],
    ['Pay rent «Friday next week»', on('01-15')],
    ['Pay rent «next week»', on('01-13')],
    ['Pay rent «in 3 days»', on('01-09')],
    ['Pay rent «in a week»', on('01-13')],
    ['Pay rent «Jan 14»', on('01-14')],
    ['Pay rent «on 14 January»', on('01-14')],
    ['Pay rent «on the 3rd of May»', on('05-03')],
    ['Pay rent «May 3»', on('05-03')],
    ['Pay rent «Thursday, Jan 14»', on('01-14')],
    ['Pay rent «March 3rd, 2029»', on('2029-03-03')],
    ['Pay rent «Jan 5»', on('2028-01-05')],
    ['Pay rent «Feb 29»', on('2028-02-29')],
    ['Pay rent «on the 1st»', on('02-01')],
    ['Pay rent «2027-02-03»', on('02-03')],
    ['Pay rent «on 1/14»', on('01-14')],
    ['Pay rent «14/1/2027»', on('01-14')],
    ['«Monday» call the bank', on('01-11')],
    ["Send Friday's report «tomorrow»", on('01-07')],
    ['Prepare Friday khutbah «Thursday»', on('01-07')],
    ['Call mum «tomorrow morning»', on('01-07'), inWindow('fajr')],
    ['Call mum «tonight» «at 9»', on('01-06'), at('21:00')],
    ['Qiyam «tonight» «at 2»', on('01-07'), at('02:00')],
    ['Dentist «at 9am»', at('09:00')],
    ['Dentist «3 p.m.»', at('15:00')],
    ['Dentist «at 12am»', at('00:00')],
    ['Dentist «at 12pm»', at('12:00')],
    ['Dentist «at 14:30»', at('14:30')],
    ['Dentist «14:30»', at('14:30')],
    ['Dentist «@ 2.30pm»', at('14:30')],
    ['Dentist «at 3»', at('15:00')],
    ['Dinner «at 7»', at('19:00')],
    ['Clean «this weekend»', on('01-09')],
    ['Fast «every Monday»', weekly, on('01-11')],
    ['Walk «post-Asr»', inWindow('asr')],
    ['Study «for 1 hr 30»', lasts(90)],
    ['Walk «30-min after Isha»', offset('isha', 30)],
    ['Wake up «at 5»', at('05:00')],
    ['Lunch «at noon»', at('12:00')],
    ['Lunch «at half past one»', at('13:30')],
    ['Tea «at 8 in the evening»', at('20:00')],
    ['Dentist «tomorrow» «9:15»', on('01-07'), at('09:15')],
    ['Football «Sat» «10am»', on('01-09'), at('10:00')],
    ['Call Jan «5 pm»', at('17:00')],
    ['Meeting «2-3pm»', at('14:00'), lasts(60)],
    ['Meeting «11–1pm»', at('11:00'), lasts(120)],
    ['Meeting «from 9am to 5pm»', at('09:00'), lasts(480)],
    ['Meeting «14:00-15:30»', at('14:00'), lasts(90)],
    ['Meeting «tomorrow» «from 2 to 4»', on('01-07'), at('14:00'), lasts(120)],
    ['Shift «10pm to 2am»', at('22:00'), lasts(240)],
    ['Meeting «at 10» «for 1h»', at('10:00'), lasts(60)],
    ['Bins «weekly»', weekly],
    ['Bins «every week»', weekly],
    ['Bins «on Mondays»', weekly, on('01-11')],
    ['Bins «every Wednesday»', weekly, on('01-06')],
    ['Bins «every Mon» «at 7pm»', weekly, on('01-11'), at('19:00')],
    ['Bins «weekly on Tuesday»', weekly, on('01-12')],
    ['Bins «every Friday» «starting Jan 20»', weekly, on('01-22')],
    ['Run «every morning»', daily, inWindow('fajr')],
    ['Daily standup «every day» «at 9:30»', daily, at('09:30')],
    ['Pack «#work trip»', {projectId: 'trip'}],
    ['Pack «#WorkTrip»', {projectId: 'trip'}],
    ['Pack «#work-trip»', {projectId: 'trip'}],
    ['«#WORK» send slides', {projectId: 'work'}],
    ['Tidy «#home»', {projectId: 'home'}],
    ['Learn «#c++»', {projectId: 'cpp'}],
    ['Learn «#C»', {projectId: 'c'}],
    ['مراجعة «#قرآن» «after الفجر»', {projectId: 'quran'}, inWindow('fajr')],
    ['Tax «!LOW»', {priority: 'low'}],
    ['Tax «!medium»', {priority: 'medium'}],
    ['Tax «!1»', {priority: 'high'}],
  ],
  de: [
    ['Abgabe «nächsten Montag» «9h»', on('01-11'), at('09:00')],
    ['Lernen «morgen» «2h»', on('01-07'), lasts(120)],
    ['Team-Meeting «morgen» «10-11:30»', on('01-07'), at('10:00'), lasts(90)],
    ['Halaqa «freitagabends»', weekly, on('01-08'), inWindow('maghrib')],
    ['Lesen «nach dem Morgengebet»', inWindow('fajr')],
    ['Lesen «direkt nach dem Asr-Gebet»', inWindow('asr')],
    ['Lesen «nach dem Ischa Gebet»', inWindow('isha')],
    ['Kochen «bis Maghrib»', inWindow('asr')],
    ['Kochen «bis zum Abendgebet»', inWindow('asr')],
    ['Kochen «vor dem Mittagsgebet»', inWindow('fajr')],
    ['Lernen «zwischen Maghrib und Ischa»', inWindow('maghrib')],
    ['Essen «nach dem Freitagsgebet»', inWindow('dhuhr'), on('01-08')],
    ['Sport «eine halbe Stunde nach Asr»', offset('asr', 30)],
    ['Sport «eine Viertelstunde nach dem Nachtgebet»', offset('isha', 15)],
    ['Sport «anderthalb Stunden nach Fadschr»', offset('fajr', 90)],
    ['Sport «1,5 Std. nach Zuhr»', offset('dhuhr', 90)],
    ['Sport «für eine Stunde»', lasts(60)],
    ['Sport «fuer zweieinhalb Stunden»', lasts(150)],
    ['Sport «fu\u0308r 1 Std 15 Min»', lasts(75)],
    ['Koran «20 Minuten lang» rezitieren', lasts(20)],
    ['«30 Minuten» lesen', lasts(30)],
    ['«Morgen» Oma anrufen', on('01-07')],
    ['Oma «übermorgen» anrufen', on('01-08')],
    ['«Montag» Oma anrufen', on('01-11')],
    ['Oma «am Sonnabend» anrufen', on('01-09')],
    ['Steuer «bis Freitag»', on('01-08')],
    ['Steuer «nächsten Montag»', on('01-11')],
    ['Steuer «nächste Woche Freitag»', on('01-15')],
    ['Steuer «in zwei Wochen»', on('01-20')],
    ['Steuer «am 3. März»', on('03-03')],
    ['Steuer «3. Mai 2028»', on('2028-05-03')],
    ['Steuer «24. Dezember»', on('12-24')],
    ['Steuer «3.4.»', on('04-03')],
    ['Steuer «am 14.1»', on('01-14')],
    ['Steuer «14.01.2027»', on('01-14')],
    ['Steuer «am Donnerstag, den 14.1.»', on('01-14')],
    ['Steuer «am 15.»', on('01-15')],
    ['Laufen «morgen früh»', on('01-07'), inWindow('fajr')],
    ['Kino «heute Abend» «um 8»', on('01-06'), at('20:00')],
    ['Kino «Freitagabend» «um 8 Uhr»', on('01-08'), at('20:00')],
    ['«Morgen» «um 9» Zahnarzt', on('01-07'), at('09:00')],
    ['Zahnarzt «um 9» «am Montag»', on('01-11'), at('09:00')],
    ['Zahnarzt «Mo» «14:30»', on('01-11'), at('14:30')],
    ['Zahnarzt «um 14.30 Uhr»', at('14:30')],
    ['Zahnarzt «um 9 Uhr 30»', at('09:30')],
    ['Zahnarzt «15 Uhr»', at('15:00')],
    ['Zahnarzt «um halb drei»', at('14:30')],
    ['Zahnarzt «um Viertel nach 9»', at('09:15')],
    ['Tee «um 8 Uhr abends»', at('20:00')],
    ['«Um 8» Brötchen holen', at('08:00')],
    ['«Am Wochenende» putzen', on('01-09')],
    ['Treffen «um 9» am Bahnhof', at('09:00')],
    ['Treffen «14 Uhr 30»', at('14:30')],
    ['Treffen «von 9:30 bis 11»', at('09:30'), lasts(90)],
    ['Zug «um 5:30»', at('05:30')],
    ['Termin «von 9 bis 10 Uhr»', at('09:00'), lasts(60)],
    ['Termin «14-15:30 Uhr»', at('14:00'), lasts(90)],
    ['Müll «jeden Freitag»', weekly, on('01-08')],
    ['Müll «freitags» rausbringen', weekly, on('01-08')],
    ['Müll «immer montags»', weekly, on('01-11')],
    ['Müll «wöchentlich»', weekly],
    ['«Jeden Tag» Vokabeln üben', daily],
    ['Laufen «jeden Morgen»', daily, inWindow('fajr')],
    ['Ablage «#buero» «!niedrig»', {projectId: 'office', priority: 'low'}],
    ['Ablage «#BÜRO» «!mittel»', {projectId: 'office', priority: 'medium'}],
    ['Einkaufen «after Asr» «tomorrow»', inWindow('asr'), on('01-07')],
  ],
};

const TEXT = {
  en: `Call Isha | Look after Isha | Dinner after Isha's exam | Leave after Isha arrives
    Review essay by Isha | Meet after Asra | Memorise Surah Al-Asr | Look at Fajr times
    Read 18:10 | Al-Kahf 18:10 | Read 2:30-35 | Read 2:10-2:20 | John 3:16
    Daily standup notes | Weekly review | Buy Guardian Weekly | Prepare the daily
    Send Friday's report | Sunday school prep | Deals on Black Friday | Slides for Monday
    Prepare for tomorrow | Notes from today | Plan next week | Call May | Chapter 5 may help
    Call Jan 3 times | Log in 5 days of data | Fix where I sat | Sit in the sun | Study for SAT | Buy sun cream
    Watch "The Day After Tomorrow" | Look at 5 options | Meet at 10 Downing Street
    Buy 1/2 kg dates | Support 24/7 | Update to 1.2.30 | Swim 500m | Buy cable 5m
    Edit 2 hour video | Prepare for 2 hour workshop | Read pages 10-20 | Read from 9 to 10
    Book the 9am train | Finish by 5pm | Call in 20 min | Drink every 2 hours
    Rent every month | Rent every month on the 1st | Bins every 2 weeks
    Bins every other Friday | Bins every 2 weeks on Friday | Gym every weekday
    Review on Friday every 2 weeks | Plan 30-min workout
    Fast every Monday and Thursday | Gym Mon, Wed and Fri | Fast Mondays and Thursdays
    Run every day except Friday | Run every day for 2 weeks | Pills twice daily
    Visit Monday or Tuesday | Move meeting from Monday to Friday | Call at 3 or 4pm
    Walk 5 hours after Fajr | Walk isha+300 | Cook 30 min before Maghrib
    Dhikr after Fajr and Asr | Work between Dhuhr and Maghrib | Dhikr after every prayer
    Plank for 2 min | Fast for 14 hours | Shift 6am-10pm | Read for 20-30 min
    Pay Feb 30 | File invoice 2026-12-01 | Pay on 3/4 | Meet at 25:00 | Call at 3pm EST
    Pack #Workshop | Learn C# | Wow! high five | Mail a@5pm.example | Open example.org/#work`,
  de: `Am Morgen lüften | Morgen Adhkar lesen | Morgenroutine planen | 2 Std Video schneiden
    Nach Isha fragen | Freitagsgebet vorbereiten | Tägliche Routine planen | So geht das
    Folien für Montag | Protokoll vom Freitag | Brot für morgen kaufen | Mai planen
    Preis um 5 erhöhen | Um 5 kg abnehmen | Um eine Antwort bitten | Eine Uhr kaufen | Kapitel 3.4. lesen
    Sure 2:255 lernen | Jan 5 Euro geben | Rede am 15. Geburtstag | Abgabe bis 17 Uhr
    Miete jeden Monat | Müll alle 2 Wochen | Müll jeden zweiten Freitag | Tropfen zweimal täglich
    Fasten montags und donnerstags | Laufen täglich außer Freitag | Kurs Montag bis Freitag
    Kochen 30 Min vor Maghrib | In 10 Minuten anrufen | Termin am 31.2. | Seite 9 bis 10 lesen`,
};

const SPELLINGS = {
  fajr: 'Fajr Fajar Fadjr Fadschr Fecr Subh Sobh Subuh Sabah Frühgebet',
  dhuhr: 'Dhuhr Duhr Zuhr Zohr Zuhur Zohar Dhohr Dohr Dhouhr Thuhr Ẓuhr Öğle',
  asr: 'Asr ASR Asar Assr ʿAṣr al-Asr İkindi ikindi',
  maghrib: 'Maghrib Magrib Maghreb Magreb Maghrb Akşam Aksam',
  isha: "Isha Ishaa Isha'a ʿIshāʾ Esha Eshaa Icha Ischa Isya Yatsı Yatsi",
};

function fieldsOf(text, locale) {
  const {
    parts,

    ...fields
  } = readQuickEntry(text, {...context, locale});
  delete fields.refused;
  return {fields, read: parts.map(part => part.text)};
}

describe.each(['en', 'de'])('%s', locale => {
  test.each(READ[locale].map(([marked, ...fields]) => [marked, fields]))(
    'reads %s',
    (marked, fields) => {
      const title = marked.replace(/«.*?»/g, '').replace(/ +/g, ' ').trim();
      expect(fieldsOf(marked.replace(/[«»]/g, ''), locale)).toStrictEqual({
        fields: Object.assign({title}, ...fields),
        read: marked.match(/(?<=«).*?(?=»)/g),
      });
    },
  );

  test.each(TEXT[locale].split(/ \| |\n +/))('leaves %s', title => {
    expect(fieldsOf(title, locale)).toStrictEqual({fields: {title}, read: []});
  });
});

test.each(Object.entries(SPELLINGS))(
  'knows spellings of %s',
  (prayer, names) => {
    const unknown = names
      .split(' ')
      .filter(
        name =>
          fieldsOf(`Walk after ${name}`, 'en').fields.anchorPrayer !== prayer,
      );
    expect(unknown).toEqual([]);
  },
);

test.each([
  'Jumuah',
  'Jumu’ah',
  'Jummah',
  'Juma',
  "Jum'ah",
  'Joumoua',
  'Dschumua',
  'Cuma',
])('puts %s on Friday', name => {
  expect(fieldsOf(`Lunch after ${name}`, 'en').fields).toEqual({
    title: 'Lunch',
    ...inWindow('dhuhr'),
    ...on('01-08'),
  });
});
