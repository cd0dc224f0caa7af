export const reminders = {
  reminders: {
    title: 'Mitteilungen',
    topic: {
      prayers: 'Gebetszeiten',
      tasks: 'Aufgaben',
      review: 'Tagesrückblick',
      assignments: 'Zugewiesene Aufgaben',
    },
    prayerReminders: 'An Gebete erinnern',
    alertTitle: 'Erinnerung an {{prayer}}',
    off: 'Aus',
    moment: {label: 'Erinnern zu', adhan: 'Adhan', iqama: 'Iqama'},
    at: {adhan: 'Zum Adhan', iqama: 'Zur Iqama'},
    atStart: 'Zu Beginn',
    before: {
      adhan: '{{duration}} vor dem Adhan',
      iqama: '{{duration}} vor der Iqama',
    },
    earlier: '{{duration}} vorher',
    minutesBefore: 'Minuten vorher',
    noIqama: 'An Tagen ohne Iqama-Zeit gilt der Adhan.',
    alsoAtSlot:
      'Verschiebt ein Termin das Gebet, wirst du zur neuen Zeit noch einmal erinnert.',
    useForAll: 'Für alle fünf Gebete übernehmen',
    prayerEndSetting: 'Bevor ein offenes Gebet endet',
    prayerEndHint: 'Bei Isha vor deiner Schlafenszeit.',
    appointments: 'Erinnerung für neue Termine',
    movedSlot: '{{prayer}} um {{time}} beten',
    prayerEnd: '{{prayer}} ist noch nicht eingetragen',
    endsAt: 'Die Gebetszeit endet um {{time}}.',
    button: {
      prayed: 'Gebetet',
      done: 'Erledigt',
      snooze: 'In {{minutes}} Minuten',
    },
    reviewReminder: 'An den Rückblick erinnern',
    reviewReminderDetail: '{{duration}} nach Isha',
    reviewBody: 'Wofür bist du heute dankbar?',
    last: 'Öffne die App, damit weitere Erinnerungen kommen.',
    offerTitle: 'Eine Erinnerung zu jedem Adhan?',
    offerText: 'Und eine für deinen Tagesrückblick, {{duration}} nach Isha.',
    offerAlarms:
      'Android fragt danach, ob die App Wecker stellen darf, damit sie pünktlich kommen.',
    turnOn: 'Einschalten',
    noThanks: 'Nein danke',
    denied:
      'Die Erinnerungen sind aus, weil diese App keine Mitteilungen senden darf.',
    deniedInBrowser:
      'Die Erinnerungen sind aus, weil Mitteilungen für diese Seite blockiert sind. Erlaube sie in den Website-Einstellungen deines Browsers.',
    unsupported:
      'Dieser Browser kann keine Erinnerungen zeigen. Die Handy-App kann es, auch wenn sie geschlossen ist.',
    inexact:
      'Erinnerungen können sich verspäten, weil diese App keine genauen Wecker stellen darf.',
    failed: 'Die Erinnerungen ließen sich nicht einrichten.',
    noPlace: 'Die Erinnerungen beginnen, sobald du einen Ort gewählt hast.',
    openSettings: 'Systemeinstellungen öffnen',
    whileOpen:
      'Im Browser kommen Erinnerungen nur, solange diese Seite offen ist.',
  },
};
