export const settings = {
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
      'Gezählt ab der Iqama, sonst ab dem Adhan. Diese Zeit bleibt beim Planen frei.',
    jumuah: 'Ich gehe zum Freitagsgebet',
    jumuahHint: 'Freitags bleiben dafür 45 Minuten frei.',
    hijriShift: 'Hidschri-Datum verschieben',
    hijriDays_one: '{{days}} Tag',
    hijriDays_other: '{{days}} Tage',
    hijriToday: 'Jetzt: {{date}}',
    appearance: 'Sprache und Aussehen',
    theme: 'Farbschema',
    themes: {
      system: 'Automatisch',
      light: 'Hell',
      dark: 'Dunkel',
    },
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
};
