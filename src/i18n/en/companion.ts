export const companion = {
  companion: {
    openApp: 'Open the app on your phone for prayer times',
    waiting: 'Waiting for phone',
    allDone: 'All done for today',
    moreOnPhone: 'See your phone for all of today’s tasks',
    sitting: 'Starts at {{time}}',
    zone: '{{zone}} time',
  },
};
