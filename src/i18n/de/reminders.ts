export const reminders = {
  reminders: {
    title: 'Mitteilungen',
    topic: {
      prayers: 'Gebetszeiten',
      review: 'Tagesrückblick',
      assignments: 'Zugewiesene Aufgaben',
    },
    prayerReminders: 'An Gebete erinnern',
    prayerRemindersDetail: 'Zu jedem Adhan',
    reviewReminder: 'An den Rückblick erinnern',
    reviewReminderDetail: '{{duration}} nach Isha',
    reviewBody: 'Wofür bist du heute dankbar?',
    last: 'Öffne die App, damit weitere Erinnerungen kommen.',
    offerTitle: 'Eine Erinnerung zu jedem Adhan?',
    offerText: 'Und eine für deinen Tagesrückblick, {{duration}} nach Isha.',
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
