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
  "onTime": "On time",
  "jamaa": "In congregation",
  "late": "Late",
  "missed": "Missed",
  "unset": "Not marked"
 },
 "markSheet": {
  "title": "How was {{prayer}}?",
  "open": "Mark prayer",
  "upcoming": "Upcoming",
  "label": "{{prayer}} status: {{status}}"
 },
 "priority": {
  "none": "No priority",
  "low": "Low",
  "medium": "Medium",
  "high": "High"
 },
 "tab": {
  "Today": "Today",
  "Ibadat": "Ibadat",
  "Projects": "Projects",
  "Insights": "Insights",
  "More": "More"
 },
 "more": {
  "Calendar": "Calendar",
  "Search": "Search and archive",
  "Review": "Evening review",
  "Time": "Time tracking",
  "Badges": "Badges",
  "Settings": "Settings"
 },
 "day": {
  "today": "Today",
  "tomorrow": "Tomorrow",
  "yesterday": "Yesterday"
 },
 "unit": {
  "minutes": "{{minutes}} min",
  "hours": "{{hours}} h",
  "hoursMinutes": "{{hours}} h {{minutes}} min"
 },
 "common": {
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "dismiss": "Dismiss",
  "continue": "Continue",
  "delete": "Delete",
  "done": "Done",
  "edit": "Edit",
  "retry": "Try again",
  "save": "Save",
  "undo": "Undo",
  "loading": "Loading",
  "premium": "Premium",
  "less": "Decrease: {{label}}",
  "more": "Increase: {{label}}",
  "offline": "You’re offline",
  "noProject": "No project",
  "saveFailed": "That could not be saved, so nothing has changed. Check that the device has free storage, and try again.",
  "loadFailed": "This could not be loaded. Your data is untouched.",
  "tooLong": "Use at most {{limit}} characters. This has {{length}}.",
  "wholeNumber": "Enter a whole number from {{min}} to {{max}}."
 },
 "naming": {
  "name": "Name",
  "required": "Enter a name.",
  "discardQuestion": "Discard what you typed?",
  "discard": "Discard",
  "keepEditing": "Keep editing",
  "deleteQuestion": "Delete “{{name}}”?",
  "deleteSpoken": "Delete {{name}}"
 },
 "task": {
  "complete": "Done: {{title}}",
  "moved": "Moved to {{when}}",
  "deleted": "Task deleted",
  "gone": "This task no longer exists.",
  "repeats": "Repeats",
  "overruns": "Overruns {{prayer}} by {{duration}}",
  "overlaps": "Overlaps “{{title}}” by {{duration}}",
  "overlapsPrayer": "Overlaps the {{prayer}} prayer by {{duration}}",
  "options": "Options for {{title}}"
 }
};
