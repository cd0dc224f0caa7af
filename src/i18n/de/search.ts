export const search = {
  search: {
    field: 'Aufgaben durchsuchen',
    placeholder: 'Titel, Notiz, Checkliste',
    clearText: 'Suche leeren',
    statusLabel: 'Status',
    status: {
      all: 'Alle',
      open: 'Offen',
      done: 'Erledigt',
    },
    project: 'Projekt',
    priority: 'Priorität',
    clear: 'Aufheben',
    clearFilter: 'Filter aufheben',
    more: 'Mehr anzeigen',
    restore: 'Zurückholen',
    restoreSpoken: '{{title}} zurückholen',
    restored: 'Wieder offen: {{title}}',
    noTasksTitle: 'Noch keine Aufgaben',
    noTasksText:
      'Hier findest du jede Aufgabe, die du planst, auch wenn sie erledigt ist.',
    noMatchTitle: 'Nichts gefunden',
    noMatchText:
      'Versuche es mit weniger Wörtern oder nur mit einem Wortanfang.',
    noMatchFiltered: 'Vielleicht verbirgt der Filter, was du suchst.',
    saved: 'Gespeicherte Filter',
    saveFilter: 'Filter speichern',
    editFilter: 'Filter bearbeiten',
    deleteFilter: 'Filter löschen',
    lockedSpoken: '{{name}}, nur lesbar',
  },
};
