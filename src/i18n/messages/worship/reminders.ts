import {defineMessages} from '../../defineMessages';

export const reminderMessages = defineMessages(
  {
    reminders: {
      title: 'Notifications',
      topic: {
        prayers: 'Prayer times',
        review: 'Evening review',
        assignments: 'Assigned tasks',
      },
      prayerReminders: 'Prayer reminders',
      prayerRemindersDetail: 'At each adhan',
      reviewReminder: 'Review reminder',
      reviewReminderDetail: '{{duration}} after Isha',
      reviewBody: 'What are you grateful for today?',
      last: 'Open the app to keep your reminders coming.',
      offerTitle: 'A reminder at each adhan?',
      offerText: 'And one for your evening review, {{duration}} after Isha.',
      turnOn: 'Turn on',
      noThanks: 'No thanks',
      denied:
        'Reminders are off, because notifications are not allowed for this app.',
      deniedInBrowser:
        'Reminders are off, because notifications are blocked for this site. Allow them in your browser’s site settings.',
      unsupported:
        'This browser cannot show reminders. The phone app can, even while it is closed.',
      inexact:
        'Reminders may come late, because this app is not allowed to set exact alarms.',
      failed: 'The reminders could not be set.',
      noPlace: 'Reminders begin once you have chosen a location.',
      openSettings: 'Open system settings',
      whileOpen: 'In a browser, reminders come only while this page is open.',
    },
  },
  {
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
  },
);
