export const mosque = {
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
    signInText: 'Nur die Admins einer Moschee können ihren Gebetsplan ändern.',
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
};
