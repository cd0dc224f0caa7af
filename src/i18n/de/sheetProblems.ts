export const sheetProblems = {
  timetableProblem: {
    outOfOrder: '{{value}} liegt nicht nach der Zeit davor.',
    beforeAdhan: '{{value}} liegt vor dem Adhan.',
    afterWindow:
      '{{value}} ist zu spät: Ein späteres Gebet hat schon begonnen.',
    badTime: '„{{value}}“ ist nicht lesbar. Schreib eine Uhrzeit wie 13:30.',
    noAdhan: 'Die Zeit fehlt.',
    farFromCalculation:
      '{{value}} liegt weit von der berechneten Zeit {{expected}}. Ein Tippfehler oder die Zeitumstellung?',
    farFromNeighbours:
      '{{value}} weicht stark von den Tagen davor und danach ab (etwa {{expected}}).',
    tooLarge:
      'Diese Tabelle ist zu groß. Möglich sind 500 kB Text, 5.000 Zeilen und 100 Spalten, bei Excel-Dateien 10 MB.',
    notText:
      'Diese Datei ist nicht lesbar. Speichere sie ohne Passwort als .xlsx oder „CSV UTF-8“, oder kopiere ihre Zellen und füge sie ein.',
    noTimes:
      'Es wurden keine Zeilen mit Gebetszeiten gefunden. Jeder Tag braucht eine Zeile mit Datum und Zeiten.',
    openQuote:
      'Hier beginnt ein Anführungszeichen, das nicht am Ende seiner Zelle schließt. Zeilen darunter können deshalb fehlen.',
    noHeader:
      'Es ist unklar, welche Spalte was enthält. Setz eine Kopfzeile darüber, etwa Datum, Fajr, Fajr Iqama, Dhuhr.',
    proposedColumns:
      'Die Spalten haben keine Namen. Prüfe diesen Vorschlag und tippe an, was nicht stimmt.',
    farDate:
      '„{{value}}“ liegt Jahre entfernt. Zeilen mit solchen Daten wurden ausgelassen.',
    noDates:
      'Keine Spalte enthält das Datum oder den Tag des Monats. Hidschri-Daten allein reichen nicht.',
    unclearMonth:
      'Die Tage reichen in einen zweiten Monat. Nenne den ersten Monat in einer Zeile über der Kopfzeile.',
    otherMonth:
      'Diese Tabelle enthält keinen Tag des geöffneten Monats. Sie beginnt im {{value}}.',
    otherYear:
      'Diese Tabelle gilt für {{value}}. Wenn du sie übernimmst, prüfe die Freitage und die Zeitumstellung.',
    otherWeekday:
      'Die Tabelle nennt einen anderen Wochentag. Gilt sie für diesen Monat und dieses Jahr?',
    unknownColumn:
      'Die Spalte „{{value}}“ wurde ausgelassen. Um sie zu nutzen, nenne sie etwa „Asr Iqama“.',
    missingColumn: 'Dafür enthält die Tabelle keine Zeiten.',
    skippedLine: '„{{value}}“ wurde ausgelassen. Trag Jumu’ah als Regel ein.',
    badDate:
      '„{{value}}“ ist kein gültiges Datum. Die Zeile wurde ausgelassen.',
    repeatedDay:
      'Dieser Tag kommt zweimal mit verschiedenen Zeiten vor. Die erste Zeile wurde verwendet.',
    missingDay: 'Fehlt in der Tabelle.',
    emptyCells:
      'Diese und viele weitere Zellen der Spalte sind leer und wurden nicht von oben gefüllt.',
    looksLikeIqama:
      'Das sieht nach Iqama-Zeiten aus, nicht nach Adhan. Falls ja, wähle oben Iqama.',
  },
};
