export const review = {
  review: {
    invitation:
      'Schau auf deine Gebete zurück, sei dankbar und plane den nächsten Tag.',
    excused: 'Dieser Tag ist durch eine Pause entschuldigt.',
    grateful: 'Wofür bist du dankbar?',
    gratefulExample: 'Alhamdulillah für …',
    plan: 'Was nimmst du dir vor?',
    planExample: 'Morgen, in scha Allah, …',
    savedAsTyped: 'Wird beim Tippen gespeichert.',
    notSaved: 'Dieser Text ist noch nicht gespeichert.',
    cutOff:
      'Nur die ersten {{limit}} Zeichen werden gespeichert. Dein Text hat {{length}}.',
    leftovers: 'Noch offen',
    toTomorrow: 'Auf morgen verschieben: {{title}}',
    more: 'und {{count}} weitere',
    makeTask: 'Als Aufgabe anlegen: {{line}}',
    isTask: 'Eingeplant: {{line}}',
    tomorrowEmpty:
      'Noch ist nichts geplant. Schreib deinen Plan auf und mach aus jeder Zeile eine Aufgabe.',
    openTomorrow: 'Tag öffnen',
    past: 'Frühere Rückblicke',
    nonePast: 'Hier erscheinen die Rückblicke früherer Tage.',
  },
};
