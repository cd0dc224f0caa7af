export const mosque = {
  mosque: {
    title: 'Mosque',
    find: 'Find your mosque',
    optional:
      'Optional, with no account. Its adhan, jamaa and iqama times replace the calculated ones.',
    searchLabel: 'Mosque name or city',
    noneFound:
      'No mosque matches “{{query}}”. Try another name or city. If yours is missing, someone from the mosque can add it in Settings.',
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
      lastAdmin: 'A mosque needs one admin. Add another first.',
      limitReached:
        'An account can manage 20 mosques, and a mosque can have 20 admins.',
      impossibleTimes:
        'Another admin has published times that do not fit yours. Open the month again to see both.',
    },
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
    removeTitle: 'Remove {{name}} as admin?',
    removeText: 'The times that are published stay.',
  },
};
