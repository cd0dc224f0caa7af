export const review = {
  review: {
    invitation: 'Look back on your prayers, give thanks and plan ahead.',
    excused: 'This day is excused by a pause.',
    grateful: 'What are you grateful for?',
    gratefulExample: 'Alhamdulillah for …',
    plan: 'What do you plan next?',
    planExample: 'Tomorrow, in sha Allah, …',
    savedAsTyped: 'Saved as you type.',
    notSaved: 'This text is not saved yet.',
    cutOff:
      'Only the first {{limit}} characters are saved. This has {{length}}.',
    leftovers: 'Still open',
    toTomorrow: 'Move to tomorrow: {{title}}',
    more: 'and {{count}} more',
    makeTask: 'Make a task: {{line}}',
    isTask: 'Planned: {{line}}',
    tomorrowEmpty:
      'Nothing is planned yet. A line of your plan becomes a task in one tap.',
    openTomorrow: 'Open the day',
    past: 'Past reviews',
    nonePast: 'Reviews of earlier days will be listed here.',
  },
};
