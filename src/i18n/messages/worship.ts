import {defineMessages} from '../defineMessages';

export const worship = defineMessages(
  {
    reminders: {
      topic: {
        prayers: 'Prayer times',
        review: 'Evening review',
        assignments: 'Assigned tasks',
      },
    },
  },
  {
    reminders: {
      topic: {
        prayers: 'Gebetszeiten',
        review: 'Tagesrückblick',
        assignments: 'Zugewiesene Aufgaben',
      },
    },
  },
);
