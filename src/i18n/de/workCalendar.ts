export const workCalendar = {
  workCalendar: {
    title: 'Arbeitskalender',
    intro:
      'So siehst du deine Termine neben den Gebeten. Der Kalender wird nur gelesen und bleibt auf diesem Gerät.',
    add: 'Arbeitskalender hinzufügen',
    addDetail: 'Aus einer .ics-Datei oder per Link, kostenlos',
    importFile: '.ics-Datei importieren',
    replaceByFile: 'Durch .ics-Datei ersetzen',
    subscribe: 'Abonnieren',
    replaceByAddress: 'Durch diesen Kalender ersetzen',
    address: 'Oder der Link zum Kalender',
    addressHint:
      'In Outlook „Kalender veröffentlichen“, in Google Kalender „Privatadresse im iCal-Format“. Nur dieses Gerät ruft ihn ab.',
    badAddress: 'Gib einen Link ein, der mit https:// oder webcal:// beginnt.',
    fromFile: 'Importiert: {{when}}',
    fromAddress: 'Abonniert · Stand: {{when}}',
    when: '{{date}}, {{time}}',
    refresh: 'Jetzt aktualisieren',
    stale:
      'Der Arbeitskalender ließ sich nicht aktualisieren. Stand der Termine: {{when}}.',
    why: 'Grund ansehen',
    read_one: '1 Termin gelesen',
    read_other: '{{count}} Termine gelesen, Wiederholungen mitgezählt',
    doubts_one: '1 Termin ließ sich nicht eindeutig lesen.',
    doubts_other: '{{count}} Termine ließen sich nicht eindeutig lesen.',
    remove: 'Kalender entfernen',
    removeText:
      'Seine Termine und sein Link werden von diesem Gerät entfernt. Der Kalender selbst bleibt unverändert.',
    untitled: 'Beschäftigt',
    allDay: 'Ganztägig',
    readOnly:
      'Aus deinem Arbeitskalender. Verschieben oder absagen kannst du den Termin nur dort.',
    holdsNoTime:
      'Aus deinem Arbeitskalender. Der Termin blockiert keine Zeit, Gebete und Aufgaben dürfen also hineinfallen.',
    canPray: 'Ich kann währenddessen beten',
    cannotPray: 'Ich kann währenddessen nicht beten',
    scope: {one: 'Nur dieses Mal', series: 'Jedes Mal'},
    problem: {
      badEvent: '„{{value}}“ hat kein lesbares Datum und wurde ausgelassen.',
      badRepeat:
        'Die Wiederholung von „{{value}}“ ist nicht lesbar. Nur der erste Termin wurde übernommen.',
      encoding:
        'Einige Buchstaben sind nicht lesbar, etwa in „{{value}}“. Speichere die Datei als UTF-8 und importiere sie neu.',
      unknownZone:
        'Die Zeitzone „{{value}}“ ist unbekannt. Ihre Zeiten wurden als Ortszeit gelesen.',
    },
    failure: {
      notCalendar:
        'Das ist kein Kalender im .ics-Format. Ein Link führt vielleicht zu einer Anmeldeseite; eine .zip-Datei musst du erst entpacken.',
      cutOff: 'Der Kalender bricht vor seinem Ende ab. Exportiere ihn neu.',
      tooLarge:
        'Der Kalender ist größer als 50 MB. Exportiere einen kürzeren Zeitraum.',
      tooMany:
        'Der Kalender hat mit Wiederholungen mehr als 100.000 Termine. Exportiere einen kürzeren Zeitraum.',
      unreachable:
        'Der Kalender ist nicht erreichbar. Prüfe deine Verbindung und den Link.',
      blocked:
        'Dieser Browser konnte den Link nicht abrufen. Die meisten Kalenderserver erlauben das Browsern nicht. Lade die .ics-Datei herunter und importiere sie, oder abonniere den Kalender in der Handy-App.',
      timedOut: 'Der Kalenderserver hat zu lange nicht geantwortet.',
      denied:
        'Der Kalenderserver verlangt eine Anmeldung. Verwende einen veröffentlichten oder privaten Link.',
      gone: 'Unter diesem Link gibt es keinen Kalender. Vielleicht wurde er zurückgesetzt.',
      serverError:
        'Der Kalenderserver meldet einen Fehler. Versuch es später noch einmal.',
      noAddress:
        'Der Link ist nicht auf diesem Gerät, denn Sicherungen enthalten ihn nicht. Gib ihn neu ein.',
    },
  },
};
