import {defineMessages} from '../../defineMessages';

export const problems = defineMessages(
  {
    timetableProblem: {
      outOfOrder: '{{value}} is not after the time before it.',
      beforeAdhan: '{{value}} is before the adhan.',
      afterWindow: '{{value}} is too late: a later prayer has begun.',
      badTime: '“{{value}}” cannot be read. Write a time like 13:30.',
      noAdhan: 'The time is missing.',
      farFromCalculation:
        '{{value}} is far from the calculated {{expected}}. Is it a slip, or a clock change?',
      farFromNeighbours:
        '{{value}} is far from the days around it, at about {{expected}}.',
      tooLarge:
        'This sheet is too large. The limits are 500 kB, 5,000 rows and 100 columns.',
      notText:
        'This file cannot be read as text. Save it as “CSV UTF-8”, or copy its cells and paste them.',
      noTimes:
        'No rows of prayer times were found. Each day needs a row with its date and times.',
      openQuote:
        'A quotation mark opens here and never closes, so the rows below it were not read.',
      noHeader:
        'It is not clear which column is which. Put a header above them, such as Date, Fajr, Fajr iqama, Dhuhr.',
      noDates:
        'No column holds the date or the day of the month. Hijri dates alone are not enough.',
      unclearMonth:
        'The days run into a second month. Name the first month in a line above the header.',
      otherMonth:
        'This sheet has no day of the open month. It begins in {{value}}.',
      otherYear:
        'This sheet is for {{value}}. If you use it, check the Fridays and the clock changes.',
      otherWeekday:
        'The sheet gives another weekday. Is it for this month and year?',
      unknownColumn:
        'The column “{{value}}” was left out. To use it, give it a name like “Asr iqama”.',
      missingColumn: 'The sheet has no times for this.',
      skippedLine:
        '“{{value}}” was left out. Enter Jumu’ah with “Fill by rule”.',
      badDate:
        '“{{value}}” is not a date that exists, so the row was left out.',
      repeatedDay:
        'This day comes twice, with different times. The first row was used.',
      missingDay: 'The sheet skips this day.',
      emptyCells:
        'This and many other cells of the column are empty, and were not filled from above.',
      looksLikeIqama:
        'These look like iqama times, not adhans. If they are, choose Iqama above.',
    },
  },
  {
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
        'Diese Tabelle ist zu groß. Möglich sind 500 kB, 5.000 Zeilen und 100 Spalten.',
      notText:
        'Diese Datei ist nicht als Text lesbar. Speichere sie als „CSV UTF-8“ oder kopiere ihre Zellen und füge sie ein.',
      noTimes:
        'Es wurden keine Zeilen mit Gebetszeiten gefunden. Jeder Tag braucht eine Zeile mit Datum und Zeiten.',
      openQuote:
        'Hier beginnt ein Anführungszeichen, das nie endet. Die Zeilen darunter wurden deshalb nicht gelesen.',
      noHeader:
        'Es ist unklar, welche Spalte was enthält. Setz eine Kopfzeile darüber, etwa Datum, Fajr, Fajr Iqama, Dhuhr.',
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
      skippedLine:
        '„{{value}}“ wurde ausgelassen. Trag Jumu’ah mit „Nach Regel füllen“ ein.',
      badDate:
        '„{{value}}“ ist kein gültiges Datum. Die Zeile wurde ausgelassen.',
      repeatedDay:
        'Dieser Tag kommt zweimal mit verschiedenen Zeiten vor. Die erste Zeile wurde verwendet.',
      missingDay: 'Dieser Tag fehlt in der Tabelle.',
      emptyCells:
        'Diese und viele weitere Zellen der Spalte sind leer und wurden nicht von oben gefüllt.',
      looksLikeIqama:
        'Das sieht nach Iqama-Zeiten aus, nicht nach Adhan. Falls ja, wähle oben Iqama.',
    },
  },
);
