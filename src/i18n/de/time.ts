export const time = {
  time: {
    start: 'Timer starten',
    stop: 'Timer stoppen',
    running: 'jetzt',
    runningOn: 'Timer läuft: {{title}}',
    endMissing: 'Ende fehlt',
    whenStopped: 'Wann hast du mit „{{title}}“ aufgehört?',
    forgotten: {
      title: 'Wann hast du aufgehört?',
      text: 'Dieser Timer läuft seit über {{hours}} Stunden. Er zählt, sobald du sein wirkliches Ende angibst.',
    },
    earlierWeek: 'Frühere Woche',
    laterWeek: 'Spätere Woche',
    goal: 'Wochenziel in Stunden',
    goalOff: 'Kein Ziel',
    goalProgress: 'Fortschritt zum Wochenziel',
    noGoal: 'Setze unten ein Wochenziel, um deinen Fortschritt zu sehen.',
    toGo: 'Noch {{left}} bis zu deinem Ziel von {{goal}}',
    reached: 'Du hast dein Ziel von {{goal}} erreicht',
    weekStart: 'Erster Tag der Woche',
    empty: {
      title: 'In dieser Woche keine Zeit erfasst',
      text: 'Starte den Timer in den Optionen einer Aufgabe oder in ihrem Editor, oder trage Zeit nach.',
    },
    add: 'Zeit nachtragen',
    correct: 'Zeiteintrag',
    task: 'Aufgabe',
    chooseTask: 'Aufgabe wählen',
    findTask: 'Nach Titel suchen',
    noTasks:
      'Im Monat vor und nach diesem Eintrag ist keine solche Aufgabe geplant.',
    from: 'Beginn',
    to: 'Ende',
    part: {
      date: '{{label}}, Datum',
      time: '{{label}}, Uhrzeit',
    },
    length: 'Dauer: {{duration}}',
    delete: 'Eintrag löschen',
    deleted: 'Eintrag gelöscht',
    discard: 'Verwerfen',
    confirm: {
      delete: 'Diesen Zeiteintrag löschen?',
      discard: 'Deine Änderungen verwerfen?',
    },
    refusal: {
      noTask: 'Wähle die Aufgabe, zu der diese Zeit gehört.',
      reversed:
        'Das Ende muss nach dem Beginn liegen. Setze es bei Arbeit über Mitternacht auf den nächsten Tag.',
      future: 'Diese Zeit ist noch nicht vergangen. Wähle eine frühere.',
      tooLong: 'Ein Eintrag kann höchstens {{hours}} Stunden lang sein.',
      overlap:
        'Das überschneidet sich mit „{{title}}“ ({{from}} – {{to}}). Ändere einen der beiden Einträge.',
    },
    done: {
      offer: 'Um {{time}} erledigt',
      label: 'Erledigt',
      reset: 'Zurücksetzen',
    },
    usual: 'Dafür brauchst du meist {{duration}} ({{samples}}-mal gemessen)',
    useUsual: 'Übernehmen',
  },
};
