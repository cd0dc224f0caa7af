export const reminders = {
  reminders: {
    title: 'Notifications',
    topic: {
      prayers: 'Prayer times',
      tasks: 'Tasks',
      review: 'Evening review',
      assignments: 'Assigned tasks',
    },
    prayerReminders: 'Prayer reminders',
    alertTitle: 'Reminder for {{prayer}}',
    off: 'Off',
    moment: {label: 'Remind me at', adhan: 'Adhan', iqama: 'Iqama'},
    at: {adhan: 'At the adhan', iqama: 'At the iqama'},
    atStart: 'At the start',
    before: {
      adhan: '{{duration}} before the adhan',
      iqama: '{{duration}} before the iqama',
    },
    earlier: '{{duration}} before',
    minutesBefore: 'Minutes before',
    noIqama: 'On a day with no iqama time, the adhan stands in.',
    alsoAtSlot:
      'If a meeting moves the prayer, you are reminded again at its new time.',
    useForAll: 'Use for all five prayers',
    prayerEndSetting: 'Before an unmarked prayer ends',
    prayerEndHint: 'For Isha, before your bedtime.',
    appointments: 'Reminder for new appointments',
    movedSlot: 'Pray {{prayer}} {{time}}',
    prayerEnd: '{{prayer}} is not marked yet',
    endsAt: 'Its time ends at {{time}}.',
    button: {prayed: 'Prayed', done: 'Done', snooze: 'In {{minutes}} minutes'},
    reviewReminder: 'Review reminder',
    reviewReminderDetail: '{{duration}} after Isha',
    reviewBody: 'What are you grateful for today?',
    last: 'Open the app to keep your reminders coming.',
    offerTitle: 'A reminder at each adhan?',
    offerText: 'And one for your evening review, {{duration}} after Isha.',
    offerAlarms:
      'Android then asks you to allow alarms, so that they come on time.',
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
