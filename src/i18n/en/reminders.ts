export const reminders = {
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
};
