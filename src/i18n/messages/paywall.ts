import {defineMessages} from '../defineMessages';

export const paywall = defineMessages(
  {
    reason: {
      calendar: 'The calendar is part of Premium.',
      insights: 'Your own insights are part of Premium.',
      sharing: 'Sharing a project is part of Premium.',
      milestones: 'Milestones are part of Premium.',
      projects: 'The free version has room for {{limit}} active projects.',
      filters: 'The free version has room for {{limit}} saved filters.',
    },
    feature: {
      insights: 'Insights by prayer, weekday and hour',
      calendar: 'A calendar for three days, a week or a month',
      sharing: 'Shared projects, with tasks to assign',
      milestones: 'Milestones for your projects',
      unlimited: 'Unlimited projects and saved filters',
    },
    staysFree:
      'Always free and without ads: prayer times, tasks, ibadat, the evening review, time tracking, {{limit}} projects and {{limit}} saved filters.',
    plans: 'Plan',
    plan: {monthly: 'Monthly', yearly: 'Yearly'},
    price: {monthly: '{{price}} a month', yearly: '{{price}} a year'},
    buy: 'Get Premium',
    noCharge:
      'This version uses a local test store: nothing is charged, and the prices are examples.',
    restore: 'Restore purchases',
    active:
      'You have Premium on this device, from the local test store. Nothing is charged.',
    end: 'End Premium',
    outcome: {
      purchased: 'Premium is on.',
      restored: 'Your Premium was restored.',
      cancelled:
        'The purchase was cancelled. You are still on the free version.',
      nothingToRestore: 'There is no earlier purchase to restore.',
      failed:
        'The store reported an error, and nothing has changed. Try again.',
    },
    status: {on: 'Premium is on', off: 'Free version'},
    statusDetail: {
      on: 'From the local test store; nothing is charged',
      off: 'See what Premium adds',
    },
    testStore: 'Test store',
    behaviour: {
      succeed: 'Purchases succeed',
      cancel: 'Purchases are cancelled',
      fail: 'Purchases fail',
      slow: 'Purchases are slow',
    },
  },
  {
    reason: {
      calendar: 'Der Kalender gehört zu Premium.',
      insights: 'Deine eigenen Einblicke gehören zu Premium.',
      sharing: 'Das Teilen von Projekten gehört zu Premium.',
      milestones: 'Meilensteine gehören zu Premium.',
      projects:
        'Die kostenlose Version hat Platz für {{limit}} aktive Projekte.',
      filters:
        'Die kostenlose Version hat Platz für {{limit}} gespeicherte Filter.',
    },
    feature: {
      insights: 'Einblicke nach Gebet, Wochentag und Stunde',
      calendar: 'Ein Kalender für drei Tage, Woche oder Monat',
      sharing: 'Geteilte Projekte mit Aufgaben zum Zuweisen',
      milestones: 'Meilensteine für deine Projekte',
      unlimited: 'Beliebig viele Projekte und gespeicherte Filter',
    },
    staysFree:
      'Immer kostenlos und ohne Werbung: Gebetszeiten, Aufgaben, Ibadat, Tagesrückblick, Zeiterfassung, {{limit}} Projekte und {{limit}} gespeicherte Filter.',
    plans: 'Tarif',
    plan: {monthly: 'Monatlich', yearly: 'Jährlich'},
    price: {monthly: '{{price}} im Monat', yearly: '{{price}} im Jahr'},
    buy: 'Premium holen',
    noCharge:
      'Diese Version nutzt einen lokalen Test-Store: Nichts wird berechnet, die Preise sind Beispiele.',
    restore: 'Käufe wiederherstellen',
    active:
      'Du hast Premium auf diesem Gerät, aus dem lokalen Test-Store. Nichts wird berechnet.',
    end: 'Premium beenden',
    outcome: {
      purchased: 'Premium ist aktiv.',
      restored: 'Dein Premium wurde wiederhergestellt.',
      cancelled:
        'Der Kauf wurde abgebrochen. Du nutzt weiter die kostenlose Version.',
      nothingToRestore: 'Es gibt keinen früheren Kauf zum Wiederherstellen.',
      failed:
        'Der Store hat einen Fehler gemeldet, und nichts hat sich geändert. Versuche es erneut.',
    },
    status: {on: 'Premium ist aktiv', off: 'Kostenlose Version'},
    statusDetail: {
      on: 'Aus dem lokalen Test-Store; nichts wird berechnet',
      off: 'Sieh, was Premium bietet',
    },
    testStore: 'Test-Store',
    behaviour: {
      succeed: 'Käufe gelingen',
      cancel: 'Käufe werden abgebrochen',
      fail: 'Käufe schlagen fehl',
      slow: 'Käufe dauern lange',
    },
  },
);
