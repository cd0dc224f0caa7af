export const calendar = {
  calendar: {
    view: 'View',
    views: {
      days: '3 days',
      week: 'Week',
      month: 'Month',
    },
    previous: {
      days: 'Previous three days',
      week: 'Previous week',
      month: 'Previous month',
    },
    next: {
      days: 'Next three days',
      week: 'Next week',
      month: 'Next month',
    },
    list: 'List {{date}}',
    more: '{{count}} more',
    noRoom: '{{count}} with no room',
    prayAt: 'pray at {{time}}',
    continued: 'From the day before',
    legend: {
      noTime: 'No time for a prayer',
      noRoom: 'No room',
      allDay: 'All day',
      calculated: 'Calculated times',
    },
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
};
