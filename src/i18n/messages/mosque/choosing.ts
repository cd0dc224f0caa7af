import {defineMessages} from '../../defineMessages';

export const choosing = defineMessages(
  {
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
  },
  {
    mosque: {
      title: 'Moschee',
      find: 'Deine Moschee finden',
      optional:
        'Freiwillig und ohne Konto. Ihre Zeiten für Adhan, Jamaa und Iqama ersetzen die berechneten.',
      searchLabel: 'Name der Moschee oder Stadt',
      noneFound:
        'Keine Moschee passt zu „{{query}}“. Versuch einen anderen Namen oder Ort. Fehlt deine, kann jemand aus der Gemeinde sie in den Einstellungen anlegen.',
      published: '{{city}} · zuletzt veröffentlicht am {{date}}',
      neverPublished: '{{city}} · noch keine Zeiten veröffentlicht',
      cachedUntil:
        'Ihre Zeiten bis zum {{date}} sind auf diesem Gerät, auch offline.',
      nothingCached:
        'Noch keine kommenden Tage von dieser Moschee. Bis dahin siehst du berechnete Zeiten.',
      remove: 'Entfernen',
      removeSpoken: '{{name}} entfernen',
      sitting: 'Dein Jumu’ah-Gebet',
      failure: {
        forbidden: 'Das können nur die Admins dieser Moschee.',
        notFound: 'Der Server kennt diese Moschee nicht.',
        unknownAccount:
          'Zu dieser E-Mail-Adresse gibt es kein Konto. Die Person muss erst in der App eines anlegen.',
        lastAdmin:
          'Eine Moschee braucht einen Admin. Füge erst einen weiteren hinzu.',
        limitReached:
          'Ein Konto kann 20 Moscheen verwalten, und eine Moschee kann 20 Admins haben.',
        impossibleTimes:
          'Ein anderer Admin hat Zeiten veröffentlicht, die nicht zu deinen passen. Öffne den Monat neu, um beide zu sehen.',
      },
    },
    mosqueAdmin: {
      section: 'Für Moscheen',
      open: 'Zeiten einer Moschee veröffentlichen',
      openDetail: 'Kostenlos, mit Konto',
      title: 'Deine Moscheen',
      signInTitle: 'Melde dich zum Veröffentlichen an',
      signInText:
        'Nur die Admins einer Moschee können ihren Gebetsplan ändern.',
      signIn: 'Anmelden',
      noneTitle: 'Du verwaltest noch keine Moschee',
      noneText:
        'Leg deine an. Gibt es sie schon, bitte einen ihrer Admins, dich hinzuzufügen.',
      add: 'Moschee anlegen',
      create: 'Moschee erstellen',
      details: 'Angaben und Admins',
      name: 'Name der Moschee',
      site: 'Standort',
      siteHint:
        'Dieser Ort ist öffentlich. Er bestimmt die Zeitzone und dient zum Prüfen der Zeiten.',
      city: 'Ort in der Suche',
      missing: {
        name: 'Gib den Namen der Moschee ein.',
        city: 'Gib den Ort ein.',
        lat: 'Wähle den Standort der Moschee.',
      },
      saved: 'Moschee gespeichert',
      admins: 'Admins',
      email: 'E-Mail-Adresse des neuen Admins',
      emailHint:
        'Admins können Zeiten veröffentlichen und Admins hinzufügen oder entfernen.',
      badEmail: 'Gib eine Adresse wie name@example.org ein.',
      addAdmin: 'Admin hinzufügen',
      removeTitle: '{{name}} als Admin entfernen?',
      removeText: 'Die veröffentlichten Zeiten bleiben.',
    },
  },
);
