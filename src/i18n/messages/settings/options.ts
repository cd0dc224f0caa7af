import {defineMessages} from '../../defineMessages';

export const options = defineMessages(
  {
    settings: {
      times: 'Location, method and mosque',
      noPlace: 'Choose a location to see prayer times',
      adjustments: 'Minute adjustments',
      noAdjustments: 'None',
      adjustmentsHint:
        'These move the calculated times from now on, for example to match a local timetable. A mosque’s published times are never moved.',
      resetAdjustments: 'Reset all to 0',
      prayerMin: 'Time kept for each prayer',
      prayerMinHint:
        'Counted from the iqama, or else from the adhan. Tasks in the window are planned around it.',
      hijriShift: 'Shift the Hijri date',
      hijriDays_one: '{{days}} day',
      hijriDays_other: '{{days}} days',
      hijriToday: 'Today is {{date}}.',
      appearance: 'Language and look',
      theme: 'Theme',
      themes: {system: 'Automatic', light: 'Light', dark: 'Dark'},
      about: 'About',
      version: '{{name}}, version {{version}}',
      credits: {
        font: 'Typeface: Sora by The Sora Project Authors, under the SIL Open Font License 1.1.',
        icons:
          'Icons: Material Design Icons by Pictogrammers, under the Apache License 2.0.',
        cities:
          'Cities: a selection from GeoNames (geonames.org), under CC BY 4.0.',
      },
    },
  },
  {
    settings: {
      times: 'Ort, Methode und Moschee',
      noPlace: 'Wähle einen Ort, um Gebetszeiten zu sehen',
      adjustments: 'Minuten anpassen',
      noAdjustments: 'Keine Anpassung',
      adjustmentsHint:
        'Damit verschiebst du ab jetzt die berechneten Zeiten, etwa passend zu einem örtlichen Gebetskalender. Die Zeiten einer Moschee werden nie verschoben.',
      resetAdjustments: 'Alle auf 0 setzen',
      prayerMin: 'Zeit für jedes Gebet',
      prayerMinHint:
        'Gezählt ab der Iqama, sonst ab dem Adhan. Aufgaben im Zeitfenster werden darum herum geplant.',
      hijriShift: 'Hidschri-Datum verschieben',
      hijriDays_one: '{{days}} Tag',
      hijriDays_other: '{{days}} Tage',
      hijriToday: 'Heute ist der {{date}}.',
      appearance: 'Sprache und Aussehen',
      theme: 'Farbschema',
      themes: {system: 'Automatisch', light: 'Hell', dark: 'Dunkel'},
      about: 'Über die App',
      version: '{{name}}, Version {{version}}',
      credits: {
        font: 'Schrift: Sora von The Sora Project Authors, unter der SIL Open Font License 1.1.',
        icons:
          'Symbole: Material Design Icons von Pictogrammers, unter der Apache License 2.0.',
        cities:
          'Städte: eine Auswahl aus GeoNames (geonames.org), unter CC BY 4.0.',
      },
    },
  },
);
