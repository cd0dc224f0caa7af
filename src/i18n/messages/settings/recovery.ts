import {defineMessages} from '../../defineMessages';

export const recovery = defineMessages(
  {
    recovery: {
      otherTab: {
        title: 'Open in another tab',
        text: 'Your planner can be open in one tab at a time. Close the other tab, and this one carries on by itself.',
      },
      failed: {
        title: 'Your planner could not be opened',
        text: 'Nothing has been deleted. Check that the device has free storage, and try again.',
      },
      newer: {
        title: 'Update the app',
        text: 'A newer version of the app last saved your planner, and this one cannot open it. Nothing has been deleted.',
      },
      noStorage: {
        title: 'This browser cannot store your planner',
        text: 'Use a current browser outside private mode, allow it to keep site data, and open the app over HTTPS or on localhost.',
      },
      render: {
        title: 'This screen could not be shown',
        text: 'Everything that you have saved is safe.',
      },
      toToday: 'Go to Today',
      lastResort:
        'If nothing helps: export a backup, reinstall the app (in a browser, clear this site’s data) and import that backup or an earlier one. Reinstalling deletes the data on this device.',
      details: 'Details: {{message}}',
    },
  },
  {
    recovery: {
      otherTab: {
        title: 'In einem anderen Tab geöffnet',
        text: 'Dein Planer kann nur in einem Tab geöffnet sein. Schließe den anderen Tab, dann geht es hier von selbst weiter.',
      },
      failed: {
        title: 'Dein Planer ließ sich nicht öffnen',
        text: 'Es wurde nichts gelöscht. Prüfe den freien Speicher des Geräts und versuche es erneut.',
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
  },
);
