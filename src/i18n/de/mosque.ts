export const mosque = {
  mosque: {
    title: 'Moschee',
    find: 'Deine Moschee finden',
    optional:
      'Optional und ohne Konto. Ihre Zeiten für Adhan, Jamaa und Iqama ersetzen die berechneten.',
    searchLabel: 'Name der Moschee oder Stadt',
    searchHint: 'Nur was du hier eintippst, geht an den Server.',
    noneFound:
      'Keine Moschee passt zu „{{query}}“. Versuch einen anderen Namen oder Ort, oder trag ihre Zeiten selbst ein.',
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
        'Eine Moschee braucht einen Admin. Füge erst einen weiteren hinzu oder entferne die Moschee.',
      limitReached:
        'Ein Konto kann 20 Moscheen verwalten, und eine Moschee kann 20 Admins haben.',
      impossibleTimes:
        'Ein anderer Admin hat Zeiten veröffentlicht, die nicht zu deinen passen. Öffne den Monat neu, um beide zu sehen.',
    },
  },
  ownTimes: {
    title: 'Deine eigenen Zeiten',
    open: 'Zeiten selbst eintragen',
    setJumuah: 'Jumu’ah-Zeit deiner Moschee eintragen',
    detail: 'Iqama, Jumu’ah oder ein ganzer Gebetsplan',
    private: 'Ohne Konto. Sie bleiben auf diesem Gerät.',
    hint: 'Gib eine Uhrzeit wie 13:30 oder Minuten nach dem Adhan wie +10 ein. Ein leeres Feld heißt: keine Iqama.',
    adhanOnly: 'Adhan heute {{adhan}}',
    preview: 'Adhan heute {{adhan}}, Iqama {{iqama}}',
    misfit:
      'Am {{date}} ist der Adhan um {{adhan}}. Deine Iqama passt dann nicht mehr und entfällt.',
    jumuahMisfit:
      'Diese Zeiten liegen nicht der Reihe nach zwischen Fajr und Maghrib.',
    badRule:
      'Gib eine Uhrzeit wie 13:30 oder Minuten nach dem Adhan wie +10 ein.',
    notSaved: 'Noch nicht gespeichert: Eine der Regeln ist unklar.',
    missingColumn:
      'Dafür enthält die Tabelle keine Zeiten. Deine bisherigen werden übernommen.',
    saved: 'Deine Zeiten sind gespeichert',
    rules: 'Iqama und Jumu’ah nach Regel',
    table: 'Dein Gebetsplan',
    tableDetail: 'Einzelne Tage ansehen und korrigieren',
    sheetUntil: 'Dein Plan reicht bis zum {{date}}',
    runsOut:
      'Dein Gebetsplan endet am {{date}}. Importiere den nächsten, damit seine Zeiten weiter gelten.',
    ranOut:
      'Dein Gebetsplan ist am {{date}} abgelaufen. Importiere den nächsten, um seine Zeiten wieder zu sehen.',
    resting:
      'Sie gelten für {{city}} und ruhen, solange du woanders bist. Entferne sie, um Zeiten für diesen Ort einzutragen.',
    remove: 'Eigene Zeiten entfernen',
    removeText:
      'Deine Regeln und die kommenden Tage deines Plans werden entfernt. Vergangene Tage behalten ihre Zeiten.',
    takeDays_one: '1 Tag verwenden',
    takeDays_other: '{{count}} Tage verwenden',
    imported_one: '1 Tag importiert',
    imported_other: '{{count}} Tage importiert',
    leftOut_one:
      'An 1 Tag kann eine Zeit nicht stimmen. Er gilt erst, wenn du ihn in deinem Gebetsplan korrigierst.',
    leftOut_other:
      'An {{count}} Tagen kann eine Zeit nicht stimmen. Sie gelten erst, wenn du sie in deinem Gebetsplan korrigierst.',
    allPast:
      'Alle Tage dieser Tabelle sind vorbei. Sie endet am {{date}}, und vergangene Tage behalten ihre Zeiten.',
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
    removeMosque: 'Diese Moschee entfernen',
    removeMosqueText:
      'Die Moschee und alle veröffentlichten Zeiten werden endgültig gelöscht. Wer ihr folgt, sieht berechnete Zeiten. Um sie stattdessen zu übergeben, füge einen weiteren Admin hinzu.',
    removeTitle: '{{name}} als Admin entfernen?',
    removeText: 'Die veröffentlichten Zeiten bleiben.',
  },
};
