export const sheetProblems = {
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
      'This sheet is too large. The limits are 500 kB of text, 5,000 rows and 100 columns, and 10 MB for an Excel file.',
    notText:
      'This file cannot be read. Save it as .xlsx or “CSV UTF-8”, without a password, or copy its cells and paste them.',
    noTimes:
      'No rows of prayer times were found. Each day needs a row with its date and times.',
    openQuote:
      'A quotation mark opens here and does not close at the end of its cell, so rows below it may not have been read.',
    noHeader:
      'It is not clear which column is which. Put a header above them, such as Date, Fajr, Fajr iqama, Dhuhr.',
    proposedColumns:
      'The sheet does not name its columns. Check this proposal, and tap any that is wrong.',
    farDate: '“{{value}}” is years away. Rows with such dates were left out.',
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
    skippedLine: '“{{value}}” was left out. Enter Jumu’ah by a rule.',
    badDate: '“{{value}}” is not a date that exists, so the row was left out.',
    repeatedDay:
      'This day comes twice, with different times. The first row was used.',
    missingDay: 'Missing from the sheet.',
    emptyCells:
      'This and many other cells of the column are empty, and were not filled from above.',
    looksLikeIqama:
      'These look like iqama times, not adhans. If they are, choose Iqama above.',
  },
};
