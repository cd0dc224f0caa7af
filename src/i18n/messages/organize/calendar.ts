import {defineMessages} from '../../defineMessages';

export const calendar = defineMessages(
  {
    calendar: {
      view: 'View',
      views: {days: '3 days', week: 'Week', month: 'Month'},
      previous: {
        days: 'Previous three days',
        week: 'Previous week',
        month: 'Previous month',
      },
      next: {days: 'Next three days', week: 'Next week', month: 'Next month'},
      showFrom: 'Show three days from {{date}}',
      tasks_one: '{{count}} task',
      tasks_other: '{{count}} tasks',
      needs: {
        premium: {
          title: 'Your week around your prayers',
          text: 'Premium shows three days, a week or a month, with the prayer times drawn in and each task in its project’s colour.',
          action: 'See Premium',
        },
        place: {
          title: 'The calendar needs your prayer times',
          text: 'Choose a city or use your location first.',
          action: 'Set your location',
        },
      },
    },
  },
  {
    calendar: {
      view: 'Ansicht',
      views: {days: '3 Tage', week: 'Woche', month: 'Monat'},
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
      showFrom: 'Drei Tage ab {{date}} zeigen',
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
  },
);
