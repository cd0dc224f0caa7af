export const today = {
 "hijri": {
  "date": "{{day}} {{month}} {{year}}",
  "months": "Muharram,Safar,Rabi I,Rabi II,Jumada I,Jumada II,Rajab,Sha’ban,Ramadan,Shawwal,Dhu al-Qa’da,Dhu al-Hijja"
 },
 "source": {
  "calculated": "Calculated",
  "mosque": "Mosque",
  "unavailable": "Calculated – mosque times unavailable"
 },
 "today": {
  "noPlace": "Set location",
  "changePlace": "Location: {{place}}. Change",
  "setupBanner": "Choose your location to see prayer times and plan your day.",
  "previousDay": "Previous day",
  "nextDay": "Next day",
  "pickDay": "Go to a date",
  "backToToday": "Back to today",
  "countdown": "{{prayer}} in {{time}}",
  "adhan": "Adhan {{time}}",
  "jamaa": "Jamaa {{time}}",
  "iqama": "Iqama {{time}}",
  "estimated": "estimated",
  "zone": "Times in {{zone}} time",
  "afterMidnight": "It is past midnight, and {{day}} runs until Fajr.",
  "planComing": "Plan {{day}}",
  "free": "{{duration}} free",
  "full": "no time free",
  "doneOf": "{{done}} of {{total}} done",
  "add": "Add a task after {{prayer}}",
  "now": "Now, {{time}}",
  "beforeFajr": "Before Fajr",
  "carried": "Carried over",
  "replan": "Do today",
  "replanSpoken": "Do today: {{title}}",
  "showAll": "Show more",
  "firstTask": "Tap + beside a prayer to plan a task after it.",
  "moveToTomorrow": "Move to tomorrow",
  "moveToNextDay": "Move to the next day",
  "moveToPrayer": "Move to another prayer",
  "skip": "Skip this time",
  "skipped": "Skipped: {{title}}",
  "duplicate": "Duplicate"
 }
};
