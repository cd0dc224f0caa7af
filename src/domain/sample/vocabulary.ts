import type {Locale} from '../../model/basics';

/** One text in English and in German. */
export type Phrase = readonly [en: string, de: string];
/** A title, in which `{}` stands for a topic, and its usual minutes. */
export type Chore = readonly [en: string, de: string, minutes: number];

export const say = (phrase: Phrase | Chore, locale: Locale) =>
  phrase[locale === 'en' ? 0 : 1];

interface Area {
  /** Null for the tasks that have no project. */
  project: {name: Phrase; color: string} | null;
  /** How much of each window, Fajr to Isha, goes to this area. */
  weights: readonly number[];
  chores: readonly Chore[];
  topics: Record<Locale, readonly string[]>;
}

const topics = (en: string, de: string) => ({
  en: en.split(', '),
  de: de.split(', '),
});

const WORK: Area = {
  project: {name: ['Work', 'Arbeit'], color: '#2563EB'},
  weights: [8, 8, 5, 1, 1],
  chores: [
    ['Review the {}', '{} prüfen', 30],
    ['Draft the {}', '{} entwerfen', 60],
    ['Update the {}', '{} aktualisieren', 30],
    ['Answer client emails', 'Kundenmails beantworten', 20],
    ['Send the {}', '{} verschicken', 10],
    ['Prepare slides on the {}', 'Folien vorbereiten: {}', 45],
    ['Discuss the {} with the team', '{} im Team besprechen', 30],
    ['Finish the {}', '{} fertigstellen', 90],
    ['Collect feedback on the {}', 'Feedback einholen: {}', 20],
    ['Proofread the {}', '{} gegenlesen', 25],
    ['Get the {} approved', '{} freigeben lassen', 15],
    ['Translate the {}', '{} übersetzen', 45],
  ],
  topics: topics(
    'quarterly report, budget, project plan, offer, invoice, roadmap, contract, newsletter, test plan, price list, job posting, release notes, forecast, tender, onboarding guide, risk analysis, customer survey, press release, audit checklist, travel expenses, supplier list, privacy policy, training plan, shift schedule, product demo, case study, annual accounts, campaign brief, service agreement, inventory, migration plan, workshop agenda',
    'Quartalsbericht, Budget, Projektplan, Angebot, Rechnung, Roadmap, Vertrag, Newsletter, Testplan, Preisliste, Stellenanzeige, Versionshinweise, Prognose, Ausschreibung, Einarbeitungsplan, Risikoanalyse, Kundenumfrage, Pressemitteilung, Prüfliste, Reisekosten, Lieferantenliste, Datenschutzerklärung, Schulungsplan, Schichtplan, Produktdemo, Fallstudie, Jahresabschluss, Kampagnenkonzept, Wartungsvertrag, Inventur, Umzugsplan, Tagesordnung',
  ),
};

const HOME: Area = {
  project: {name: ['Home', 'Zuhause'], color: '#C2570C'},
  weights: [1, 1, 3, 5, 3],
  chores: [
    ['Buy groceries', 'Einkaufen gehen', 40],
    ['Clean the {}', '{} putzen', 25],
    ['Cook dinner', 'Abendessen kochen', 45],
    ['Do the laundry', 'Wäsche waschen', 20],
    ['Tidy the {}', '{} aufräumen', 20],
    ['Help with homework', 'Bei den Hausaufgaben helfen', 30],
    ['Reply to the landlord', 'Dem Vermieter antworten', 15],
    ['Pay the electricity bill', 'Überweisung für Strom', 10],
    ['Measure the {}', '{} ausmessen', 15],
    ['Paint the {}', '{} streichen', 90],
  ],
  topics: topics(
    'kitchen, bathroom, balcony, hallway, cellar, living room, pantry, garage, attic, wardrobe, bookshelf, shed',
    'Küche, Bad, Balkon, Flur, Keller, Wohnzimmer, Speisekammer, Garage, Dachboden, Kleiderschrank, Bücherregal, Schuppen',
  ),
};

const STUDY: Area = {
  project: {name: ['Study', 'Lernen'], color: '#7C3AED'},
  weights: [2, 0.3, 1, 2, 4],
  chores: [
    ['Revise Surah {}', 'Sure {} wiederholen', 20],
    ['Arabic vocabulary', 'Arabisch-Vokabeln', 15],
    ['Read the tafsir of {}', 'Tafsir zu {} lesen', 30],
    ['Memorise five verses of {}', 'Fünf Verse aus {} lernen', 25],
    ['Tajwid exercises', 'Tadschwid üben', 20],
    ['Study for the grammar exam', 'Für die Grammatikprüfung lernen', 45],
  ],
  topics: topics(
    'Al-Mulk, Al-Kahf, Ya-Sin, Ar-Rahman, An-Naba, Al-Waqia, As-Sajda, Al-Fajr, Al-Hujurat, Al-Insan, Al-Qalam, Al-Hashr, Al-Buruj, At-Tariq',
    'Al-Mulk, Al-Kahf, Ya-Sin, Ar-Rahman, An-Naba, Al-Waqia, As-Sadschda, Al-Fadschr, Al-Hudschurat, Al-Insan, Al-Qalam, Al-Haschr, Al-Burudsch, At-Tariq',
  ),
};

const ERRANDS: Area = {
  project: null,
  weights: [0.7, 1, 2, 2, 1],
  chores: [
    ['Call the {}', '{} anrufen', 10],
    ['Go for a walk', 'Spazieren gehen', 30],
    ['Call my parents', 'Eltern anrufen', 20],
    ['Write to the {}', '{} anschreiben', 15],
    ['Pick up the parcel', 'Paket abholen', 15],
    ['Give sadaqa', 'Sadaqa geben', 5],
    ["Iron a shirt for Jumu'ah", "Hemd für Jumu'ah bügeln", 10],
  ],
  topics: topics(
    'dentist, bank, school, insurer, mosque office, pharmacy, tax office, workshop, optician, library, travel agent, plumber',
    'Zahnarzt, Bank, Schule, Versicherung, Moscheebüro, Apotheke, Finanzamt, Werkstatt, Optiker, Bücherei, Reisebüro, Klempner',
  ),
};

export const AREAS = {work: WORK, home: HOME, study: STUDY, errands: ERRANDS};
export type AreaName = keyof typeof AREAS;

export const NOTES: readonly Phrase[] = [
  ['Start from the last version.', 'Mit der letzten Fassung anfangen.'],
  ['Needed by the end of the week.', 'Wird bis Ende der Woche gebraucht.'],
  ['The papers are in the blue folder.', 'Unterlagen liegen im blauen Ordner.'],
  ['Keep it short this time.', 'Diesmal kurz halten.'],
  ['Ask if anything is unclear.', 'Bei Unklarheiten nachfragen.'],
  ['Put the phone away first.', 'Vorher das Handy weglegen.'],
  ['Keep the receipt for the tax return.', 'Beleg für die Steuer aufheben.'],
];

export const CHECKLISTS: readonly (readonly Phrase[])[] = [
  [
    ['Collect the figures', 'Zahlen zusammentragen'],
    ['Write the summary', 'Zusammenfassung schreiben'],
    ['Send for review', 'Zur Durchsicht schicken'],
  ],
  [
    ['Read the comments', 'Kommentare lesen'],
    ['Note the open questions', 'Offene Fragen notieren'],
  ],
  [
    ['Check the dates', 'Termine prüfen'],
    ['Compare with last year', 'Mit dem Vorjahr vergleichen'],
    ['Attach the documents', 'Dokumente anhängen'],
    ['File a copy', 'Kopie ablegen'],
  ],
];

export const GRATITUDE: readonly Phrase[] = [
  ['A quiet hour after Fajr.', 'Eine ruhige Stunde nach Fajr.'],
  ['Dinner with the whole family.', 'Abendessen mit der ganzen Familie.'],
  ['A colleague helped me out.', 'Eine Kollegin hat mir geholfen.'],
  ['Good health, alhamdulillah.', 'Gesundheit, alhamdulillah.'],
  ['I made it to the mosque twice.', 'Ich war zweimal in der Moschee.'],
];

export const INTENTIONS: readonly Phrase[] = [
  ['The hardest task first.', 'Die schwerste Aufgabe zuerst.'],
  ['Leave work before Maghrib.', 'Vor Maghrib Feierabend machen.'],
  ['Go to bed soon after Isha.', 'Bald nach Isha schlafen gehen.'],
  ['Call my parents.', 'Meine Eltern anrufen.'],
];
