import {defineMessages} from '../../defineMessages';

export const timetable = defineMessages(
  {
    timetable: {
      title: 'Timetable',
      previousMonth: 'Previous month',
      nextMonth: 'Next month',
      kind: {
        adhan: 'Adhan',
        jamaa: 'Jamaa',
        iqama: 'Iqama',
      },
      column: {
        adhan: '{{prayer}} adhan',
        jamaa: '{{prayer}} jamaa',
        iqama: '{{prayer}} iqama',
      },
      shown: 'Times shown',
      empty: 'No times yet. Import your sheet, or start from calculated times.',
      upToDate: 'All of this is published.',
      changed_one: '1 day not yet published',
      changed_other: '{{count}} days not yet published',
      toCheck_one: '1 time to check',
      toCheck_other: '{{count}} times to check',
      notKept:
        'This change could not be stored on the device. Publish it before you leave.',
      dayHint: 'Type 13:30, 1.30, 130 or +10',
      jumuahHint: 'Up to three sittings, such as 13:00, 14:00',
      calculate: 'Start from calculated',
      calculateText:
        'This replaces the month’s adhans with those calculated for the mosque’s place by your own settings: {{method}}, Asr {{madhab}}. Jamaa and iqama times stay.',
      fillAdhans: 'Fill in the adhans',
      byRule: 'Fill by rule',
      whichColumn: 'Prayer',
      whichKind: 'Time to fill',
      rule: 'Rule',
      ruleHint:
        'Such as “adhan + 10”, “adhan + 10 rounded to 15”, “13:30 from the 5th” or “13:00; 13:30 on Sundays”',
      fill: 'Fill {{column}}',
      filled_one: '{{column}} is filled for {{date}}: {{time}}.',
      filled_other:
        '{{column}} is filled for {{count}} days. On {{date}}: {{time}}.',
      refused: {
        badRule:
          'This rule is not clear. Try “adhan + 10” or “13:30 from the 5th to the 20th”.',
        needsAdhan:
          'There is no adhan to count from. Import your sheet or start from calculated times first.',
        noDays: 'No day of this month fits the rule.',
      },
      import: 'Import a sheet',
      chooseFile: 'Choose a CSV file',
      otherFile: 'Tap to use another sheet',
      paste: 'Or paste the cells',
      pasteHint:
        'One row a day, with its date, under a header that names the prayers. A whole year is fine.',
      plainKind: 'A column that names only a prayer holds its',
      whichAsr: 'The sheet has two Asr times. Use',
      takeDays_one: 'Put 1 day in the table',
      takeDays_other: 'Put {{count}} days in the table',
      line: 'Line {{line}}',
      more: 'Show {{number}} more',
      discard: 'Discard changes',
      discardText: 'The month goes back to what is published.',
      review: 'Check and publish',
      publishTitle: 'Publish {{month}}',
      fixFirst_one: 'One time cannot be right. Tap it to correct it.',
      fixFirst_other: '{{count}} times cannot be right. Tap one to correct it.',
      publishText_one: '1 day goes to everyone who follows this mosque.',
      publishText_other:
        '{{count}} days go to everyone who follows this mosque.',
      emptyDays_one: 'On 1 empty day they see calculated times.',
      emptyDays_other: 'On {{count}} empty days they see calculated times.',
      lookAgain_one: 'One time is worth a second look',
      lookAgain_other: '{{count}} times are worth a second look',
      publish: 'Publish',
      publishAnyway: 'Publish as typed',
      publishedToast: 'Times published',
    },
  },
  {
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
  },
);
