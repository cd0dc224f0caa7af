export const calendar = {
  calendar: {
    view: 'Ansicht',
    views: {
      days: '3 Tage',
      week: 'Woche',
      month: 'Monat',
    },
    previous: {
      days: 'Vorige drei Tage',
      week: 'Vorige Woche',
      month: 'Voriger Monat',
    },
    next: {
      days: 'Nächste drei Tage',
      week: 'Nächste Woche',
      month: 'Nächster Monat',
    },
    list: '{{date}} auflisten',
    more: '{{count}} weitere',
    noRoom: '{{count}} ohne Platz',
    prayAt: 'beten um {{time}}',
    continued: 'Seit dem Vortag',
    legend: {
      noTime: 'Keine Zeit für ein Gebet',
      noRoom: 'Kein Platz',
      allDay: 'Ganztägig',
      calculated: 'Berechnete Zeiten',
    },
    tasks_one: '{{count}} Aufgabe',
    tasks_other: '{{count}} Aufgaben',
    needs: {
      premium: {
        title: 'Deine Woche rund um die Gebete',
        text: 'Premium zeigt drei Tage, eine Woche oder einen Monat, mit eingezeichneten Gebetszeiten und jeder Aufgabe in ihrer Projektfarbe.',
        action: 'Premium ansehen',
      },
      place: {
        title: 'Der Kalender braucht deine Gebetszeiten',
        text: 'Wähle zuerst eine Stadt oder nutze deinen Standort.',
        action: 'Ort festlegen',
      },
    },
  },
};
