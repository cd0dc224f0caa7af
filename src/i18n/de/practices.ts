export const practices = {
 "ibadat": {
  "add": "Ibada hinzufügen",
  "addOwn": "Eigene hinzufügen",
  "emptyTitle": "Kleine Taten, beständig getan",
  "emptyText": "Gib einer Ibada eine Zeit nach einem Gebet. Sie erscheint unter „Heute“, und hier wächst ihre Serie.",
  "starters": "Fang mit einer davon an",
  "starter": {
   "morningAdhkar": "Morgen-Adhkar",
   "quran": "Koran lesen",
   "eveningAdhkar": "Abend-Adhkar",
   "witr": "Witr"
  },
  "stopped": "Beendet",
  "after": "{{duration}} nach {{prayer}}",
  "atAdhan": "Zu {{prayer}}",
  "days_one": "{{count}} Tag",
  "days_other": "{{count}} Tage",
  "streak": "Aktuelle Serie",
  "streakOf": "{{count}}-Tage-Serie",
  "doneToday": "Heute erledigt: {{name}}",
  "atStake": "Hol gestern nach, um deine {{count}}-Tage-Serie zu halten.",
  "state": {
   "done": "Erledigt",
   "madeUp": "Nachgeholt",
   "excused": "Entschuldigt",
   "open": "Offen",
   "missed": "Verpasst",
   "blank": "Nicht eingetragen"
  },
  "dayLabel": "{{date}}: {{state}}",
  "pastDays": "Die letzten {{days}} Tage",
  "history": "Verlauf",
  "historyHint": "Tippe auf einen der letzten {{days}} Tage, um ihn als nachgeholt einzutragen.",
  "earlier": "Frühere Wochen",
  "later": "Spätere Wochen",
  "tooLate": "Nur heute und die {{days}} Tage davor lassen sich ändern.",
  "tooEarly": "Das kannst du abhaken, wenn der Tag gekommen ist.",
  "gone": "Diese Ibada gibt es nicht mehr."
 },
 "practiceForm": {
  "newTitle": "Neue Ibada",
  "editTitle": "Ibada bearbeiten",
  "name": "Name",
  "nameMissing": "Gib der Ibada einen Namen.",
  "prayer": "Nach welchem Gebet?",
  "offset": "Minuten nach {{prayer}}",
  "startsAt": "Heute ist das um {{time}}.",
  "active": "Unter „Heute“ zeigen",
  "activeDetail": "Ausschalten beendet sie, der Verlauf bleibt.",
  "deleteTitle": "„{{name}}“ löschen?",
  "deleteText": "Verlauf und Abzeichen werden mitgelöscht. Um sie zu behalten, blende die Ibada stattdessen unter „Heute“ aus.",
  "discardTitle": "Änderungen verwerfen?",
  "discard": "Verwerfen",
  "keepEditing": "Weiter bearbeiten"
 },
 "pause": {
  "title": "Pause einlegen",
  "summary": "Bei Krankheit oder Menstruation. Serien bleiben erhalten.",
  "text": "Bis du die Pause beendest, sind die Tage entschuldigt: Sie unterbrechen und verlängern keine Serie, und die Gebetserinnerungen ruhen. Was du trotzdem abhakst, zählt.",
  "since": "Erster Tag",
  "start": "Pause beginnen",
  "running": "Pause seit {{date}}: Serien bleiben erhalten, und die Gebetserinnerungen ruhen.",
  "end": "Pause beenden"
 },
 "badges": {
  "earned": "Neues Abzeichen: {{days}} Tage {{name}}",
  "earnedOn": "{{days}} Tage, erhalten am {{date}}",
  "locked": "{{days}} Tage, noch nicht erhalten",
  "unit": "Tage",
  "intro": "Halte eine Ibada 7, 30, 100 und 365 Tage in Folge. Ein Abzeichen bleibt dir, auch wenn die Serie endet.",
  "emptyTitle": "Noch keine Abzeichen",
  "toIbadat": "Zu den Ibadat"
 }
};
