export const workCalendar = {
  workCalendar: {
    title: 'Work calendar',
    intro:
      'See your meetings beside the prayers. The calendar is only read, and stays on this device.',
    add: 'Add your work calendar',
    addDetail: 'From an .ics file or a link, free',
    importFile: 'Import an .ics file',
    replaceByFile: 'Replace with an .ics file',
    subscribe: 'Subscribe',
    replaceByAddress: 'Replace with this calendar',
    address: 'Or the calendar’s link',
    addressHint:
      'In Outlook, “Publish a calendar”. In Google Calendar, “Secret address in iCal format”. Only this device fetches it.',
    badAddress: 'Enter a link that begins with https:// or webcal://.',
    fromFile: 'Imported {{when}}',
    fromAddress: 'Subscribed · updated {{when}}',
    when: '{{date}}, {{time}}',
    refresh: 'Refresh now',
    stale:
      'The work calendar could not be refreshed. Its events are from {{when}}.',
    why: 'See why',
    read_one: '1 event read',
    read_other: '{{count}} events read, counting repeats',
    doubts_one: '1 event could not be read with certainty.',
    doubts_other: '{{count}} events could not be read with certainty.',
    remove: 'Remove the calendar',
    removeText:
      'Its events and its link are removed from this device. The calendar itself is not changed.',
    untitled: 'Busy',
    allDay: 'All day',
    readOnly: 'From your work calendar. To move or cancel it, change it there.',
    holdsNoTime:
      'From your work calendar. It holds no time, so prayers and tasks can be planned during it.',
    canPray: 'I can pray during this',
    cannotPray: 'I cannot pray during this',
    scope: {one: 'This time only', series: 'Every time'},
    problem: {
      badEvent: '“{{value}}” has no date that can be read, and was left out.',
      badRepeat:
        'How “{{value}}” repeats cannot be read, so only its first date was taken.',
      encoding:
        'Some letters could not be read, as in “{{value}}”. Save the file as UTF-8 and import it again.',
      unknownZone:
        'The time zone “{{value}}” is not known, so its times were read as local times.',
    },
    failure: {
      notCalendar:
        'This is not a calendar in the .ics format. If it is a link, it may lead to a sign-in page; if it is a .zip file, unpack it first.',
      cutOff: 'The calendar is cut off before its end. Export it again.',
      tooLarge:
        'The calendar is larger than 50 MB. Export a shorter range of dates.',
      tooMany:
        'The calendar has more than 100,000 events, counting repeats. Export a shorter range of dates.',
      unreachable:
        'The calendar could not be reached. Check your connection and the link.',
      blocked:
        'This browser could not fetch the link. Most calendar servers do not let browsers do so. Download the .ics file and import it, or subscribe in the phone app.',
      timedOut: 'The calendar’s server took too long to answer.',
      denied:
        'The calendar’s server asks for a sign-in. Use a published or secret link.',
      gone: 'There is no calendar at this link. It may have been reset.',
      serverError: 'The calendar’s server reports an error. Try again later.',
      noAddress:
        'The link is not on this device, as backups leave it out. Enter it again.',
    },
  },
};
