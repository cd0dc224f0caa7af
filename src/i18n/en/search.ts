export const search = {
 "search": {
  "field": "Search tasks",
  "placeholder": "Title, notes or checklist",
  "clearText": "Clear the search",
  "statusLabel": "Status",
  "status": {
   "all": "All",
   "open": "Open",
   "done": "Done"
  },
  "project": "Project",
  "priority": "Priority",
  "clear": "Clear",
  "clearFilter": "Clear filter",
  "more": "Show more",
  "restore": "Restore",
  "restoreSpoken": "Restore {{title}}",
  "restored": "Open again: {{title}}",
  "noTasksTitle": "No tasks yet",
  "noTasksText": "Every task that you plan can be found here, also after it is done.",
  "noMatchTitle": "Nothing found",
  "noMatchText": "Try fewer words, or only the start of a word.",
  "noMatchFiltered": "The filter may hide what you are looking for.",
  "saved": "Saved filters",
  "saveFilter": "Save filter",
  "editFilter": "Edit filter",
  "deleteFilter": "Delete filter",
  "lockedSpoken": "{{name}}, read-only"
 }
};
