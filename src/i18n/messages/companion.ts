import {defineMessages} from '../defineMessages';

export const companion = defineMessages(
  {
    companion: {
      openApp: 'Open the app on your phone for prayer times',
      waiting: 'Waiting for phone',
      allDone: 'All done for today',
      moreOnPhone: 'See your phone for all of today’s tasks',
      zone: '{{zone}} time',
    },
  },
  {
    companion: {
      openApp: 'Öffne die App auf dem Handy für Gebetszeiten',
      waiting: 'Wartet aufs Handy',
      allDone: 'Für heute ist alles erledigt',
      moreOnPhone: 'Alle heutigen Aufgaben findest du auf dem Handy',
      zone: 'Ortszeit {{zone}}',
    },
  },
);
