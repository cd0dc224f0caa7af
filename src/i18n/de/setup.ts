export const setup = {
  language: {
    label: 'Sprache',
    en: 'English',
    de: 'Deutsch',
  },
  setup: {
    welcome: 'Plane deinen Tag rund um die fünf Gebete',
    promise: 'Offline, ohne Konto und ohne Werbung.',
    start: 'Los geht’s',
    skip: 'Erst einmal überspringen',
    title: 'Gebetszeiten',
    location: 'Ort',
    change: 'Ändern',
    useGps: 'Meinen Standort verwenden',
    denied:
      'Die App darf deinen Standort nicht verwenden. Suche stattdessen deine Stadt.',
    unavailable:
      'Dein Standort wurde nicht gefunden. Suche stattdessen deine Stadt.',
    city: 'Stadt',
    cityPlaceholder: 'Suche deine Stadt',
    noCity:
      'Diese Stadt steht nicht in der Liste. Versuche einen größeren Ort in der Nähe oder gib Koordinaten ein.',
    typeCoordinates: 'Koordinaten eingeben',
    placeName: 'Name des Orts (optional)',
    lat: 'Breitengrad',
    lng: 'Längengrad',
    latError: 'Gib einen Breitengrad von −90 bis 90 ein, etwa 52,52.',
    lngError: 'Gib einen Längengrad von −180 bis 180 ein, etwa 13,405.',
    zone: 'Zeitzone',
    zoneHint: 'Kommt von der nächsten Stadt, wenn du keine eingibst.',
    zoneError: 'Gib eine Zeitzone wie Europe/Berlin ein.',
    useCoordinates: 'Diese Koordinaten verwenden',
    near: 'Bei {{city}}',
    preview: 'Für heute berechnet',
    method: 'Berechnungsmethode',
    methods: {
      MWL: 'Islamische Weltliga',
      ISNA: 'ISNA (Nordamerika)',
      Egypt: 'Ägyptisches Vermessungsamt',
      Makkah: 'Umm al-Qura, Mekka',
      Karachi: 'Universität Karatschi',
    },
    angles: 'Fajr {{fajr}}°, Isha {{isha}}°',
    angleAndInterval: 'Fajr {{fajr}}°, Isha {{minutes}} Min. nach Maghrib',
    madhab: 'Rechtsschule für Asr',
    madhabs: {
      standard: 'Standard',
      hanafi: 'Hanafitisch',
    },
    madhabHint:
      'Standard ist schafiitisch, malikitisch und hanbalitisch. Das hanafitische Asr ist später.',
    nights: 'Kurze Sommernächte',
    nightRules: {
      whenNeeded: 'Ein Siebtel der Nacht, wenn nötig',
      allYear: 'Ein Siebtel der Nacht, ganzjährig',
    },
    nightHint:
      'Fern vom Äquator wird es manchmal nie dunkel; Fajr und Isha werden dann geschätzt. Die erste Regel kann über Nacht um Stunden springen, die zweite ändert sich sanft.',
    nightPreview: '{{date}}: Fajr {{fajr}}, Isha {{isha}}',
    keepMosque: '{{name}} behalten?',
    keepMosqueText:
      'Die Moschee liegt in {{city}}. Solange du sie behältst, siehst du ihre Zeiten statt der deines neuen Orts.',
    dropMosque: 'Berechnete Zeiten verwenden',
    keep: 'Moschee behalten',
  },
};
