export const timetable = {
  timetable: {
    title: 'Gebetsplan',
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
    kind: {
      adhan: 'Adhan',
      jamaa: 'Jamaa',
      iqama: 'Iqama',
    },
    column: {
      adhan: '{{prayer}}-Adhan',
      jamaa: '{{prayer}}-Jamaa',
      iqama: '{{prayer}}-Iqama',
    },
    shown: 'Angezeigte Zeiten',
    empty:
      'Noch keine Zeiten. Importiere deine Tabelle oder beginne mit berechneten Zeiten.',
    upToDate: 'Alles hier ist veröffentlicht.',
    changed_one: '1 Tag noch nicht veröffentlicht',
    changed_other: '{{count}} Tage noch nicht veröffentlicht',
    toCheck_one: '1 Zeit zu prüfen',
    toCheck_other: '{{count}} Zeiten zu prüfen',
    notKept:
      'Diese Änderung ließ sich nicht auf dem Gerät speichern. Veröffentliche sie, bevor du gehst.',
    dayHint: 'Tippe 13:30, 1.30, 130 oder +10',
    jumuahHint: 'Bis zu drei Termine, etwa 13:00, 14:00',
    calculate: 'Berechnete Zeiten',
    calculateText:
      'Das ersetzt die Adhan-Zeiten des Monats durch die für den Ort der Moschee berechneten, nach deinen Einstellungen: {{method}}, Asr {{madhab}}. Jamaa und Iqama bleiben.',
    fillAdhans: 'Adhan-Zeiten eintragen',
    byRule: 'Nach Regel füllen',
    whichColumn: 'Gebet',
    whichKind: 'Zeit zum Füllen',
    rule: 'Regel',
    ruleHint:
      'Etwa „Adhan + 10“, „Adhan + 10 auf 15 gerundet“, „13:30 ab dem 5.“ oder „13:00; 13:30 sonntags“',
    fill: '{{column}} füllen',
    filled_one: '{{column}} ist für den {{date}} gefüllt: {{time}}.',
    filled_other:
      '{{column}} ist für {{count}} Tage gefüllt. Am {{date}}: {{time}}.',
    refused: {
      badRule:
        'Diese Regel ist unklar. Versuch „Adhan + 10“ oder „13:30 vom 5. bis 20.“.',
      needsAdhan:
        'Es gibt noch keinen Adhan zum Rechnen. Importiere erst deine Tabelle oder beginne mit berechneten Zeiten.',
      noDays: 'Kein Tag dieses Monats passt zur Regel.',
    },
    import: 'Tabelle importieren',
    chooseFile: 'CSV-Datei wählen',
    otherFile: 'Tippen für eine andere Tabelle',
    paste: 'Oder Zellen einfügen',
    pasteHint:
      'Eine Zeile pro Tag, mit Datum, unter einer Kopfzeile mit den Gebetsnamen. Auch ein ganzes Jahr geht.',
    plainKind: 'Eine Spalte, die nur ein Gebet nennt, enthält',
    whichAsr: 'Die Tabelle hat zwei Asr-Zeiten. Verwende',
    takeDays_one: '1 Tag übernehmen',
    takeDays_other: '{{count}} Tage übernehmen',
    line: 'Zeile {{line}}',
    more: '{{number}} weitere zeigen',
    discard: 'Änderungen verwerfen',
    discardText: 'Der Monat geht auf den veröffentlichten Stand zurück.',
    review: 'Prüfen und veröffentlichen',
    publishTitle: '{{month}} veröffentlichen',
    fixFirst_one:
      'Eine Zeit kann nicht stimmen. Tippe darauf, um sie zu korrigieren.',
    fixFirst_other:
      '{{count}} Zeiten können nicht stimmen. Tippe auf eine, um sie zu korrigieren.',
    publishText_one: '1 Tag geht an alle, die dieser Moschee folgen.',
    publishText_other:
      '{{count}} Tage gehen an alle, die dieser Moschee folgen.',
    emptyDays_one: 'An 1 leeren Tag sehen sie berechnete Zeiten.',
    emptyDays_other: 'An {{count}} leeren Tagen sehen sie berechnete Zeiten.',
    lookAgain_one: 'Eine Zeit lohnt einen zweiten Blick',
    lookAgain_other: '{{count}} Zeiten lohnen einen zweiten Blick',
    publish: 'Veröffentlichen',
    publishAnyway: 'Trotzdem veröffentlichen',
    publishedToast: 'Zeiten veröffentlicht',
  },
};
