export const mosque = {
  mosque: {
    title: 'Mosque',
    find: 'Find your mosque',
    optional:
      'Optional, with no account. Its adhan, jamaa and iqama times replace the calculated ones.',
    searchLabel: 'Mosque name or city',
    searchHint: 'Only what you type here is sent to the server.',
    noneFound:
      'No mosque matches “{{query}}”. Try another name or city, or set its times yourself.',
    published: '{{city}} · last published {{date}}',
    neverPublished: '{{city}} · no times published yet',
    cachedUntil: 'Its times up to {{date}} are on this device, also offline.',
    nothingCached:
      'No coming days from this mosque yet. Calculated times show until there are.',
    remove: 'Remove',
    removeSpoken: 'Remove {{name}}',
    sitting: 'The Jumu’ah that you attend',
    failure: {
      forbidden: 'Only this mosque’s admins can do that.',
      notFound: 'The server does not know this mosque.',
      unknownAccount:
        'No account has this email. Ask them to create one in the app first.',
      lastAdmin:
        'A mosque needs one admin. Add another first, or remove the mosque.',
      limitReached:
        'An account can manage 20 mosques, and a mosque can have 20 admins.',
      impossibleTimes:
        'Another admin has published times that do not fit yours. Open the month again to see both.',
    },
  },
  ownTimes: {
    title: 'Your own times',
    open: 'Set the times yourself',
    setJumuah: 'Enter your mosque’s Jumu’ah time',
    detail: 'Iqama by rule, or your mosque’s sheet',
    private: 'No account needed. They stay on this device.',
    hint: 'Type a time like 13:30, or minutes after the adhan like +10. Leave a prayer empty for no iqama.',
    adhanOnly: 'Adhan today {{adhan}}',
    preview: 'Adhan today {{adhan}}, iqama {{iqama}}',
    misfit:
      'On {{date}} the adhan is at {{adhan}}, so this time does not fit and is left out.',
    jumuahMisfit: 'These times are not in order between Fajr and Maghrib.',
    badRule: 'Type a time like 13:30, or minutes after the adhan like +10.',
    notSaved: 'Not saved yet: one of the rules is not clear.',
    missingColumn:
      'The sheet has no times for this, so the ones that you have now are taken.',
    saved: 'Your times are saved',
    rules: 'Iqama and Jumu’ah by rule',
    table: 'Your table',
    tableDetail: 'See and correct single days',
    sheetUntil: 'Your sheet runs until {{date}}',
    runsOut:
      'Your timetable ends on {{date}}. Import the next sheet to keep its times.',
    ranOut:
      'Your timetable ended on {{date}}. Import the next sheet to get its times back.',
    resting:
      'These are for {{city}}, and rest while you are elsewhere. Remove them to set times for this place.',
    remove: 'Remove your own times',
    removeText:
      'Your rules and the coming days of your sheet are removed. Past days keep their times.',
    takeDays_one: 'Use 1 day',
    takeDays_other: 'Use {{count}} days',
    imported_one: '1 day imported',
    imported_other: '{{count}} days imported',
    leftOut_one:
      '1 day has a time that cannot be right, and is not in use. Correct it in your table.',
    leftOut_other:
      '{{count}} days have a time that cannot be right, and are not in use. Correct them in your table.',
    allPast:
      'All days of this sheet have passed. It ends on {{date}}, and past days keep their times.',
  },
  mosqueAdmin: {
    section: 'For mosques',
    open: 'Publish a mosque’s times',
    openDetail: 'Free, with an account',
    title: 'Your mosques',
    signInTitle: 'Sign in to publish times',
    signInText: 'Only a mosque’s admins can change its timetable.',
    signIn: 'Sign in',
    noneTitle: 'You manage no mosque yet',
    noneText:
      'Add yours. If it is already listed, ask one of its admins to add you.',
    add: 'Add a mosque',
    create: 'Create mosque',
    details: 'Details and admins',
    name: 'Name of the mosque',
    site: 'Where it stands',
    siteHint:
      'This place is public. It sets the time zone and checks the times.',
    city: 'City shown in search',
    missing: {
      name: 'Enter the mosque’s name.',
      city: 'Enter the city.',
      lat: 'Choose where the mosque stands.',
    },
    saved: 'Mosque saved',
    admins: 'Admins',
    email: 'New admin’s email',
    emailHint: 'Admins can publish times, and add or remove admins.',
    badEmail: 'Enter an address like name@example.org.',
    addAdmin: 'Add admin',
    removeMosque: 'Remove this mosque',
    removeMosqueText:
      'The mosque and all of its published times are deleted for good. Its followers get calculated times. To hand it over instead, add another admin.',
    removeTitle: 'Remove {{name}} as admin?',
    removeText: 'The times that are published stay.',
  },
};
