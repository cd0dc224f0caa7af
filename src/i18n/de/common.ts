export const common = {
 "appName": "Prayer Day Planner",
 "prayer": {
  "fajr": "Fajr",
  "dhuhr": "Dhuhr",
  "asr": "Asr",
  "maghrib": "Maghrib",
  "isha": "Isha"
 },
 "jumuah": "Jumu’ah",
 "mark": {
  "onTime": "Pünktlich",
  "jamaa": "In Gemeinschaft",
  "late": "Verspätet",
  "missed": "Verpasst",
  "unset": "Nicht eingetragen"
 },
 "markSheet": {
  "title": "Wie war {{prayer}}?",
  "open": "Eintragen",
  "upcoming": "Steht an",
  "label": "Status von {{prayer}}: {{status}}"
 },
 "priority": {
  "none": "Keine Priorität",
  "low": "Niedrig",
  "medium": "Mittel",
  "high": "Hoch"
 },
 "tab": {
  "Today": "Heute",
  "Ibadat": "Ibadat",
  "Projects": "Projekte",
  "Insights": "Einblicke",
  "More": "Mehr"
 },
 "more": {
  "Calendar": "Kalender",
  "Search": "Suche und Archiv",
  "Review": "Tagesrückblick",
  "Time": "Zeiterfassung",
  "Badges": "Abzeichen",
  "Settings": "Einstellungen"
 },
 "day": {
  "today": "Heute",
  "tomorrow": "Morgen",
  "yesterday": "Gestern"
 },
 "unit": {
  "minutes": "{{minutes}} Min.",
  "hours": "{{hours}} Std.",
  "hoursMinutes": "{{hours}} Std. {{minutes}} Min."
 },
 "common": {
  "back": "Zurück",
  "cancel": "Abbrechen",
  "close": "Schließen",
  "dismiss": "Ausblenden",
  "continue": "Weiter",
  "delete": "Löschen",
  "done": "Fertig",
  "edit": "Bearbeiten",
  "retry": "Erneut versuchen",
  "save": "Speichern",
  "undo": "Rückgängig",
  "loading": "Wird geladen",
  "premium": "Premium",
  "less": "Verringern: {{label}}",
  "more": "Erhöhen: {{label}}",
  "offline": "Du bist offline",
  "noProject": "Kein Projekt",
  "saveFailed": "Das ließ sich nicht speichern, also hat sich nichts geändert. Prüfe den freien Speicher des Geräts und versuche es erneut.",
  "loadFailed": "Das ließ sich nicht laden. Deine Daten sind unberührt.",
  "tooLong": "Höchstens {{limit}} Zeichen sind möglich. Das sind {{length}}.",
  "wholeNumber": "Gib eine ganze Zahl von {{min}} bis {{max}} ein."
 },
 "naming": {
  "name": "Name",
  "required": "Gib einen Namen ein.",
  "discardQuestion": "Eingabe verwerfen?",
  "discard": "Verwerfen",
  "keepEditing": "Weiter bearbeiten",
  "deleteQuestion": "„{{name}}“ löschen?",
  "deleteSpoken": "{{name}} löschen"
 },
 "task": {
  "complete": "Erledigt: {{title}}",
  "moved": "Verschoben: {{when}}",
  "deleted": "Aufgabe gelöscht",
  "gone": "Diese Aufgabe gibt es nicht mehr.",
  "repeats": "Serie",
  "overruns": "Reicht {{duration}} in {{prayer}} hinein",
  "overlaps": "Überschneidet „{{title}}“ um {{duration}}",
  "overlapsPrayer": "Überschneidet das {{prayer}}-Gebet um {{duration}}",
  "options": "Optionen für {{title}}"
 }
};
