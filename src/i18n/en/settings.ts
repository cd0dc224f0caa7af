export const settings = {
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
    jumuah: 'I attend Jumu’ah',
    jumuahHint: 'On Fridays, 45 minutes are kept for it.',
    hijriShift: 'Shift the Hijri date',
    hijriDays_one: '{{days}} day',
    hijriDays_other: '{{days}} days',
    hijriToday: 'Now: {{date}}',
    appearance: 'Language and look',
    theme: 'Theme',
    themes: {
      system: 'Automatic',
      light: 'Light',
      dark: 'Dark',
    },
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
};
