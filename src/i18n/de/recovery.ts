export const recovery = {
  recovery: {
    otherTab: {
      title: 'In einem anderen Tab geöffnet',
      text: 'Dein Planer kann nur in einem Tab geöffnet sein. Schließe den anderen Tab, dann geht es hier von selbst weiter.',
    },
    failed: {
      title: 'Dein Planer ließ sich nicht öffnen',
      text: 'Es wurde nichts gelöscht. Prüfe den freien Speicher des Geräts und versuche es erneut.',
    },
    lost: {
      title: 'Die Daten deines Planers fehlen',
      text: 'Der Browser oder das System hat die Datenbank dieser App gelöscht, samt Aufgaben, Gebeten und Rückblicken. Importiere eine Sicherung, falls du eine hast. Was synchronisiert war, kommt von selbst zurück, sobald du angemeldet bist.',
      goOn: 'Ohne Sicherung weiter',
    },
    log: {
      about:
        'Die App führt auf diesem Gerät ein kurzes Fehlerprotokoll. Es enthält nichts, was du geschrieben hast.',
      share: 'Protokoll teilen',
      empty: 'Bisher ist nichts schiefgegangen. Das Protokoll ist leer.',
      failed: 'Das Protokoll ließ sich nicht teilen.',
    },
    newer: {
      title: 'Aktualisiere die App',
      text: 'Eine neuere Version der App hat deinen Planer zuletzt gespeichert, und diese kann ihn nicht öffnen. Es wurde nichts gelöscht.',
    },
    noStorage: {
      title: 'Dieser Browser kann deinen Planer nicht speichern',
      text: 'Verwende einen aktuellen Browser ohne privaten Modus, erlaube Websitedaten und öffne die App über HTTPS oder auf localhost.',
    },
    render: {
      title: 'Diese Ansicht ließ sich nicht anzeigen',
      text: 'Alles, was du gespeichert hast, ist sicher.',
    },
    toToday: 'Zu Heute',
    lastResort:
      'Wenn nichts hilft: Exportiere eine Sicherung, installiere die App neu (lösche im Browser die Daten dieser Website) und importiere diese oder eine frühere Sicherung. Die Neuinstallation löscht die Daten auf diesem Gerät.',
    details: 'Details: {{message}}',
  },
};
