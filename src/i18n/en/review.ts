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
    past: 'Past reviews',
    nonePast: 'Reviews of earlier days will be listed here.',
  },
};
