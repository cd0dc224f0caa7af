export const paywall = {
  paywall: {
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
    plan: {
      monthly: 'Monatlich',
      yearly: 'Jährlich',
    },
    price: {
      monthly: '{{price}} im Monat',
      yearly: '{{price}} im Jahr',
    },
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
    status: {
      on: 'Premium ist aktiv',
      off: 'Kostenlose Version',
    },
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
};
