export const insights = {
  insights: {
    range: 'Zeitraum',
    weeks: '{{weeks}} Wochen',
    earlier: 'Früherer Zeitraum',
    later: 'Späterer Zeitraum',
    between: '{{from}} – {{to}}',
    filter: 'Projekt',
    allProjects: 'Alle Projekte',
    show: 'Anzeigen',
    metric: {
      done: 'Erledigte Aufgaben',
      minutes: 'Erfasste Zeit',
    },
    view: {
      done: 'Erledigt',
      minutes: 'Erfasst',
      plan: 'Geplant',
      timed: 'Aufgaben mit erfasster Zeit',
    },
    tasks_one: '{{count}} Aufgabe',
    tasks_other: '{{count}} Aufgaben',
    briefMinutes: '{{minutes}} m',
    briefHours: '{{hours}} h',
    percent: '{{value}} %',
    bar: '{{name}}: {{value}}',
    barAndBefore: '{{name}}: {{value}}, {{before}} im Zeitraum davor',
    legendBefore: 'Zeitraum davor',
    shortHistory:
      'Deine Einträge beginnen am {{date}}, der Zeitraum davor ist also nur zum Teil gefüllt.',
    headline: {
      done_one: 'erledigt',
      done_other: 'erledigt',
      minutes: 'erfasst',
      plan: 'des Plans',
      from: 'zuvor {{figure}}',
      same: 'wie zuvor',
      spokenPlan: 'Plan bis zum Tagesende erledigt',
    },
    byPrayer: 'Nach Gebet',
    tapHint: {
      done: 'Tippe auf einen Balken für seine Aufgaben',
      minutes: 'Tippe auf einen Balken für seine Einträge',
    },
    rate: {
      done: 'Aufgaben je Stunde des Zeitfensters',
      minutes: 'Minuten je Stunde des Zeitfensters',
    },
    spokenRate: {
      done: '{{rate}} Aufgaben je Stunde des Zeitfensters',
      minutes: '{{rate}} Minuten je Stunde des Zeitfensters',
    },
    byWeekday: 'Nach Wochentag',
    weekdayLeads: '{{weekday}} liegt vorn',
    dayFromFajr: 'Ein Tag reicht von Fajr bis Fajr',
    byHour: 'Nach Stunde',
    peakHour: 'Spitze: {{hour}}, {{value}}',
    legendBands: 'Die Streifen zeigen die üblichen Gebetsfenster',
    spokenBands: 'Übliche Gebetsfenster: {{bands}}',
    heatMap: 'Gebet × Wochentag',
    heatNote: {
      done: 'Erledigte Aufgaben; kräftiger heißt mehr',
      minutes: 'Erfasste Stunden; kräftiger heißt mehr',
    },
    trend: {
      title: 'Woche für Woche',
      goalTitle: 'Wochenziel',
      done: 'Erledigte Aufgaben je Woche.',
      minutes: 'Erfasste Zeit je Woche.',
      goal: 'Dein Ziel von {{goal}} hast du in {{reached}} von {{weeks}} Wochen erreicht.',
      running: 'Die letzte läuft noch.',
      unaligned:
        'Es sind Kalenderwochen, ihre Summe weicht also vom Zeitraum ab.',
      soFar: 'bisher',
      reached: 'Ziel erreicht',
    },
    outcome: {
      inWindow: 'Im Zeitfenster',
      earlier: 'Früher erledigt',
      laterThatDay: 'Später am Tag',
      laterDay: 'An einem späteren Tag',
      open: 'Noch offen',
    },
    kept: {
      title: 'Im Zeitfenster erledigt',
      note: 'Von den Aufgaben, die du nach dem Gebet geplant hast',
      share: '{{count}} von {{total}} · {{percent}} %',
      none: 'Nichts geplant',
      otherTime: 'Zu anderer Zeit',
    },
    time: {
      title: 'Erfasst und geplant',
      note: 'Erfasste Zeit je Fenster, verglichen mit dem Plan',
      share: '{{tracked}}, geplant {{planned}}',
    },
    marks: {
      title: 'Deine Gebete',
      note: 'So, wie du sie eingetragen hast. Nicht eingetragen heißt nicht verpasst.',
      excused: 'Entschuldigt',
      notYet: 'Kommt noch',
    },
    finding: {
      title: 'Erkenntnisse',
      prayer:
        'Nach *{{prayer}}* erledigst du am meisten: {{count}} von {{total}} Aufgaben.',
      planAfter: 'Aufgabe nach {{prayer}} planen',
      weekday:
        '*{{weekday}}* ist dein vollster Tag: {{count}} von {{total}} Aufgaben.',
      planOn: 'Aufgabe für {{weekday}} planen',
      slip: 'Pläne nach *{{prayer}}* verschieben sich oft: {{count}} von {{total}} ({{percent}} %) waren bis zum nächsten Gebet erledigt, sonst {{othersPercent}} %.',
      seePlan: 'Pläne nach {{prayer}} ansehen',
      overrun:
        'Deine {{total}} Aufgaben mit erfasster Zeit dauerten *{{tracked}}*; geplant waren {{planned}}',
      seeTimed: 'Sehen, was mehr Zeit braucht',
      firstDay:
        'Ein guter Anfang. Die Diagramme füllen sich nach und nach, und Erkenntnisse folgen ab {{tasks}} erledigten Aufgaben an {{days}} Tagen.',
      tooFew:
        'Zu wenige Aufgaben, um ein Muster vom Zufall zu trennen. Erkenntnisse brauchen {{tasks}} erledigte Aufgaben an {{days}} Tagen des Zeitraums.',
      even: 'In diesem Zeitraum fällt nichts auf: Die Unterschiede unten können Zufall sein.',
    },
    drill: {
      after: 'Nach {{prayer}}',
      earlierHour: 'Frühere Stunde',
      laterHour: 'Spätere Stunde',
      planTotal:
        '{{tasks}} · {{duration}} · {{onDay}} bis zum Tagesende erledigt, {{inWindow}} im Zeitfenster',
      planned: '{{duration}} geplant',
      more: 'Mehr anzeigen (noch {{left}})',
      empty: {
        done: 'Hier wurde keine Aufgabe erledigt.',
        minutes: 'Hier wurde keine Zeit erfasst.',
        plan: 'Hier war nichts geplant.',
        timed: 'Keine erledigte Aufgabe hat erfasste Zeit.',
      },
    },
    nothing: {
      done: 'In diesem Zeitraum wurde keine Aufgabe erledigt. Jede, die du abhakst, erscheint hier.',
      minutes:
        'In diesem Zeitraum wurde keine Zeit erfasst. Starte den Timer an einer Aufgabe oder trage Zeit nach.',
    },
    empty: {
      title: 'Deine Einblicke beginnen mit einem Haken',
      text: 'Erledige eine Aufgabe oder erfasse Zeit, und du siehst, wann am Tag du etwas schaffst.',
      action: 'Aufgabe planen',
    },
    blank: {
      title: 'Nichts in diesem Zeitraum',
      text: 'Keine Aufgabe wurde erledigt und keine Zeit erfasst. Die Pfeile führen zu anderen Wochen.',
      filtered:
        'In diesen Wochen wurde in diesem Projekt nichts erledigt oder erfasst.',
      showAll: 'Alle Projekte zeigen',
    },
    noPlace: {
      title: 'Einblicke brauchen Gebetszeiten',
      text: 'Lege deinen Ort fest, dann werden deine Aufgaben nach Gebetsfenster gezählt.',
      action: 'Ort festlegen',
    },
    example: {
      tag: 'Beispiel',
      text: 'Das ist ein Beispiel mit erfundenen Daten. Premium zeigt deine eigenen, auch alles, was du bisher erledigt hast.',
      unlock: 'Eigene mit Premium sehen',
    },
    export: 'Als CSV exportieren',
    exportFailed:
      'Die Datei ließ sich nicht speichern. Prüfe den freien Speicher des Geräts und versuche es erneut.',
    csv: {
      day: 'Tag',
      weekday: 'Wochentag',
      prayer: 'Gebetsfenster',
      hour: 'Stunde',
      at: 'Zeit',
      task: 'Aufgabe',
      project: 'Projekt',
      done: 'Erledigte Aufgaben',
      minutes: 'Erfasste Minuten',
    },
  },
};
