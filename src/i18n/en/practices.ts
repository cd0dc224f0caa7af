export const practices = {
 "ibadat": {
  "add": "Add a practice",
  "addOwn": "Add your own",
  "emptyTitle": "Small deeds, done steadily",
  "emptyText": "Give a practice a time after a prayer. It appears on Today, and its streak grows here.",
  "starters": "Start with one of these",
  "starter": {
   "morningAdhkar": "Morning adhkar",
   "quran": "Quran reading",
   "eveningAdhkar": "Evening adhkar",
   "witr": "Witr"
  },
  "stopped": "Stopped",
  "after": "{{duration}} after {{prayer}}",
  "atAdhan": "At {{prayer}}",
  "days_one": "{{count}} day",
  "days_other": "{{count}} days",
  "streak": "Current streak",
  "streakOf": "{{count}}-day streak",
  "doneToday": "Done today: {{name}}",
  "atStake": "Make up yesterday to keep your {{count}}-day streak.",
  "state": {
   "done": "Done",
   "madeUp": "Made up",
   "excused": "Excused",
   "open": "Open",
   "missed": "Missed",
   "blank": "Not logged"
  },
  "dayLabel": "{{date}}: {{state}}",
  "pastDays": "The past {{days}} days",
  "history": "History",
  "historyHint": "Tap one of the past {{days}} days to log it as made up.",
  "earlier": "Earlier weeks",
  "later": "Later weeks",
  "tooLate": "Only today and the {{days}} days before it can be changed.",
  "tooEarly": "You can tick this off when its day has come.",
  "gone": "This practice no longer exists."
 },
 "practiceForm": {
  "newTitle": "New practice",
  "editTitle": "Edit practice",
  "name": "Name",
  "nameMissing": "Give the practice a name.",
  "prayer": "After which prayer?",
  "offset": "Minutes after {{prayer}}",
  "startsAt": "Today that is {{time}}.",
  "active": "Show on Today",
  "activeDetail": "Switch off to stop it and keep its history.",
  "deleteTitle": "Delete “{{name}}”?",
  "deleteText": "Its history and badges are deleted with it. To keep them, switch off “Show on Today” instead.",
  "discardTitle": "Discard your changes?",
  "discard": "Discard",
  "keepEditing": "Keep editing"
 },
 "pause": {
  "title": "Take a pause",
  "summary": "Keeps your streaks during illness or menstruation.",
  "text": "Until you end the pause, days are excused: they neither break nor lengthen a streak, and prayer reminders rest. What you still tick off counts.",
  "since": "First day",
  "start": "Start pause",
  "running": "Paused since {{date}}. Streaks are kept, and prayer reminders rest.",
  "end": "End pause"
 },
 "badges": {
  "earned": "Badge earned: {{days}} days of {{name}}",
  "earnedOn": "{{days}} days, earned on {{date}}",
  "locked": "{{days}} days, not earned yet",
  "unit": "days",
  "intro": "Keep a practice for 7, 30, 100 and 365 days in a row. A badge stays yours when a streak ends.",
  "emptyTitle": "No badges yet",
  "toIbadat": "Go to Ibadat"
 }
};
