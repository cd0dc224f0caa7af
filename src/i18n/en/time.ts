export const time = {
 "time": {
  "start": "Start timer",
  "stop": "Stop timer",
  "running": "now",
  "runningOn": "Timer running: {{title}}",
  "endMissing": "end missing",
  "whenStopped": "When did you stop “{{title}}”?",
  "forgotten": {
   "title": "When did you stop?",
   "text": "This timer has been on for over {{hours}} hours. It counts once you give its real end."
  },
  "earlierWeek": "Earlier week",
  "laterWeek": "Later week",
  "goal": "Weekly goal in hours",
  "goalOff": "No goal",
  "goalProgress": "Progress towards the weekly goal",
  "noGoal": "Set a weekly goal below to see your progress.",
  "toGo": "{{left}} to your goal of {{goal}}",
  "reached": "You reached your goal of {{goal}}",
  "weekStart": "First day of the week",
  "empty": {
   "title": "No time tracked this week",
   "text": "Start the timer from a task’s options on Today or from its editor, or add time afterwards."
  },
  "add": "Add time",
  "correct": "Time entry",
  "task": "Task",
  "chooseTask": "Choose a task",
  "findTask": "Find by title",
  "noTasks": "No such task is planned within a month of this entry.",
  "from": "Start",
  "to": "End",
  "part": {
   "date": "{{label}} date",
   "time": "{{label}} time"
  },
  "length": "Length: {{duration}}",
  "delete": "Delete entry",
  "deleted": "Entry deleted",
  "discard": "Discard",
  "confirm": {
   "delete": "Delete this time entry?",
   "discard": "Discard your changes?"
  },
  "refusal": {
   "noTask": "Choose the task that this time belongs to.",
   "reversed": "The end must be after the start. For work past midnight, set the end to the next day.",
   "future": "This time has not passed yet. Choose an earlier one.",
   "tooLong": "An entry can be at most {{hours}} hours long.",
   "overlap": "This overlaps “{{title}}” ({{from}} – {{to}}). Change one of the two."
  },
  "usual": "Usually takes you {{duration}} (timed {{samples}} times)",
  "useUsual": "Use"
 }
};
