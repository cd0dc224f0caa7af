/** A query uses a partial index only if it repeats the condition literally. */
export const INDEXES = {
  taskByDate: 'task (date)',
  taskByProject: 'task (projectId, status, date)',
  taskByTitle: 'task (titleKey, createdAt) WHERE deleted = 0',
  taskBySlot: 'task (occurrenceDate) WHERE occurrenceDate IS NOT NULL',
  taskBySeries: 'task (seriesId, occurrenceDate) WHERE seriesId IS NOT NULL',
  taskByCompletion: 'task (completedAt) WHERE completedAt IS NOT NULL',
  taskByDoneAt: 'task (doneAt) WHERE doneAt IS NOT NULL',
  taskRules: 'task (untilDate) WHERE repeat IS NOT NULL AND deleted = 0',
  // It holds all that counting and ranking read, so neither visits a row.
  taskCarried: `task (date, later, assigneeId, priority, carriesOver, status, deleted)
    WHERE carriesOver = 1 AND status = 'open' AND deleted = 0`,
  taskLater:
    "task (createdAt) WHERE later = 1 AND status = 'open' AND deleted = 0",
  checklistByTask: 'checklistItem (taskId)',
  pastPlanByDate: 'pastPlan (date)',
  heldTimeByDate: 'heldTime (date)',
  timeEntryByEnd: 'timeEntry ("end")',
  timeEntryByTask: 'timeEntry (taskId)',
  practiceLogByDate: 'practiceLog (date)',
  practiceLogByPractice: 'practiceLog (practiceId, date)',
  prayerLogByDate: 'prayerLog (date)',
  dayReviewByDate: 'dayReview (date)',
  calendarEventByStart: 'calendarEvent (start)',
  calendarEventLong: 'calendarEvent ("end") WHERE "end" - start > 691200000',
  mosqueDayByDate: 'mosqueDay (date)',
};
