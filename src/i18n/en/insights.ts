export const insights = {
 "insights": {
  "range": "Range",
  "weeks": "{{weeks}} weeks",
  "earlier": "Earlier period",
  "later": "Later period",
  "between": "{{from}} – {{to}}",
  "filter": "Project",
  "allProjects": "All projects",
  "show": "Show",
  "metric": {
   "done": "Tasks done",
   "minutes": "Time tracked"
  },
  "view": {
   "done": "Done",
   "minutes": "Tracked",
   "plan": "Planned",
   "timed": "Timed tasks"
  },
  "tasks_one": "{{count}} task",
  "tasks_other": "{{count}} tasks",
  "briefMinutes": "{{minutes}} m",
  "briefHours": "{{hours}} h",
  "percent": "{{value}}%",
  "bar": "{{name}}: {{value}}",
  "barAndBefore": "{{name}}: {{value}}, {{before}} in the period before",
  "legendBefore": "The period before",
  "shortHistory": "Your records begin on {{date}}, so the period before is only partly filled.",
  "headline": {
   "done_one": "task done",
   "done_other": "tasks done",
   "minutes": "tracked",
   "plan": "of the plan",
   "from": "from {{figure}}",
   "same": "as before",
   "spokenPlan": "Plan done by the end of its day"
  },
  "byPrayer": "By prayer",
  "tapHint": {
   "done": "Tap a bar to see its tasks",
   "minutes": "Tap a bar to see its time entries"
  },
  "rate": {
   "done": "Tasks per hour of window",
   "minutes": "Minutes per hour of window"
  },
  "spokenRate": {
   "done": "{{rate}} tasks per hour of window",
   "minutes": "{{rate}} minutes per hour of window"
  },
  "byWeekday": "By weekday",
  "weekdayLeads": "{{weekday}} has the most",
  "dayFromFajr": "A day runs from Fajr to Fajr",
  "byHour": "By hour",
  "peakHour": "Peak: {{hour}}, {{value}}",
  "legendBands": "Bands show the usual prayer windows",
  "spokenBands": "Usual prayer windows: {{bands}}",
  "heatMap": "Prayer × weekday",
  "heatNote": {
   "done": "Tasks done; a stronger colour is more",
   "minutes": "Hours tracked; a stronger colour is more"
  },
  "trend": {
   "title": "Week by week",
   "goalTitle": "Weekly goal",
   "done": "Tasks done each week.",
   "minutes": "Time tracked each week.",
   "goal": "Your goal of {{goal}} was reached in {{reached}} of {{weeks}} weeks.",
   "running": "The last is still running.",
   "unaligned": "These are calendar weeks, so their sum differs from the period’s.",
   "soFar": "so far",
   "reached": "Goal reached"
  },
  "outcome": {
   "inWindow": "In its window",
   "earlier": "Done earlier",
   "laterThatDay": "Later that day",
   "laterDay": "On a later day",
   "open": "Still open"
  },
  "kept": {
   "title": "Done in their window",
   "note": "Of the tasks that you planned after each prayer",
   "share": "{{count}} of {{total}} · {{percent}}%",
   "none": "Nothing planned",
   "otherTime": "At another time"
  },
  "time": {
   "title": "Tracked and planned",
   "note": "Time tracked in each window, against its plan",
   "share": "{{tracked}}, planned {{planned}}"
  },
  "marks": {
   "title": "Your prayers",
   "note": "As you marked them. Not marked does not mean missed.",
   "excused": "Excused",
   "notYet": "Still to come"
  },
  "finding": {
   "title": "Findings",
   "prayer": "You finish most after *{{prayer}}*: {{count}} of {{total}} tasks.",
   "planAfter": "Plan a task after {{prayer}}",
   "weekday": "*{{weekday}}* is your fullest day: {{count}} of {{total}} tasks.",
   "planOn": "Plan a task for {{weekday}}",
   "slip": "Plans after *{{prayer}}* often slip: {{count}} of {{total}} ({{percent}}%) were done by the next prayer, against {{othersPercent}}% elsewhere.",
   "seePlan": "Review what you plan after {{prayer}}",
   "overrun": "Your {{total}} timed tasks took *{{tracked}}*; you had planned {{planned}}.",
   "seeTimed": "See which need more time",
   "firstDay": "A good start. The charts fill as you go, and findings follow once you have finished {{tasks}} tasks over {{days}} days.",
   "tooFew": "Too few tasks to tell a pattern from chance. Findings need {{tasks}} finished tasks over {{days}} days of the period.",
   "even": "Nothing stands out in this period: the differences below could be chance."
  },
  "drill": {
   "after": "After {{prayer}}",
   "earlierHour": "Earlier hour",
   "laterHour": "Later hour",
   "planTotal": "{{tasks}} · {{duration}} · {{onDay}} done by the end of their day, {{inWindow}} in the window",
   "planned": "{{duration}} planned",
   "more": "Show more ({{left}} left)",
   "empty": {
    "done": "No task was finished here.",
    "minutes": "No time was tracked here.",
    "plan": "Nothing was planned here.",
    "timed": "No finished task was timed."
   }
  },
  "nothing": {
   "done": "No task was finished in this period. Each one that you tick off shows up here.",
   "minutes": "No time was tracked in this period. Start the timer on a task, or add time afterwards."
  },
  "empty": {
   "title": "Your insights begin with one tick",
   "text": "Finish a task or track some time, and you will see when in your day things get done.",
   "action": "Plan a task"
  },
  "blank": {
   "title": "Nothing in this period",
   "text": "No task was finished and no time was tracked. The arrows lead to other weeks.",
   "filtered": "No task of this project was finished or timed in these weeks.",
   "showAll": "Show all projects"
  },
  "noPlace": {
   "title": "Insights need prayer times",
   "text": "Set your location, and your tasks are counted by prayer window.",
   "action": "Set location"
  },
  "example": {
   "tag": "Example",
   "text": "This is an example with made-up data. Premium shows your own, including all that you have done so far.",
   "unlock": "See your own with Premium"
  },
  "export": "Export as CSV",
  "exportFailed": "The file could not be saved. Check that the device has free storage, and try again.",
  "csv": {
   "day": "Day",
   "weekday": "Weekday",
   "prayer": "Prayer window",
   "hour": "Hour",
   "at": "Time",
   "task": "Task",
   "project": "Project",
   "done": "Tasks done",
   "minutes": "Minutes tracked"
  }
 }
};
