export const companion = {
  companion: {
    openApp: 'Öffne die App auf dem Handy für Gebetszeiten',
    waiting: 'Wartet aufs Handy',
    allDone: 'Für heute ist alles erledigt',
    moreOnPhone: 'Alle heutigen Aufgaben findest du auf dem Handy',
    sitting: 'Beginn {{time}}',
    zone: 'Ortszeit {{zone}}',
  },
};
