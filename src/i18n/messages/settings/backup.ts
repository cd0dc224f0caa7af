import {defineMessages} from '../../defineMessages';

export const backup = defineMessages(
  {
    backup: {
      title: 'Backup',
      about:
        'One file with your tasks, logs, reviews and settings. It is not encrypted, so keep it somewhere private. It holds neither your sign-in nor Premium.',
      export: 'Export a backup',
      exportFirst: 'Export the current data first',
      exported: 'Exported {{name}}.',
      exportFailed:
        'The backup could not be made. Your data is untouched. Check that the device has free storage, and try again.',
      exportFlawed:
        'The backup was exported, but it cannot be imported as it is. {{cause}}',
      import: 'Import a backup',
      unreadable: 'The file could not be read. Save it to this device first.',
      refused: 'This file cannot be imported',
      unchanged: 'Nothing on this device has changed.',
      confirmTitle: 'Import this backup?',
      madeAt: 'Made on {{date}} at {{time}}',
      inFile: 'Backup',
      onDevice: 'Now',
      counts: '{{kind}}: {{inFile}} in the backup, {{onDevice}} now',
      replaces:
        'Everything on this device, settings included, is replaced. This cannot be undone.',
      synced:
        'What is synced with your account stays there, and newer changes come back with the next sync.',
      replace: 'Replace my data',
      restore: 'Restore',
      imported: 'Backup restored',
      restart:
        'Your data is restored. Close and reopen the app to restore the settings too.',
      entry: 'Entry {{number}} under {{kind}}',
      namedEntry: '“{{name}}” (entry {{number}} under {{kind}})',
      problems: {
        empty: 'The file is empty.',
        notBackup:
          'This is not a backup of this app. A backup’s name starts with prayer-day-planner and ends in .json.',
        cutOff:
          'The file is cut off or damaged. Copy or download it again, or choose another backup.',
        encoding:
          'The file was saved again in another text encoding. Choose the original, or save it as UTF-8.',
        tooLarge: 'The file is larger than the limit of {{limit}} MB.',
        newer:
          'This backup comes from a newer version of the app (format {{version}}). Update the app to import it.',
        badOutline: 'The backup’s “{{field}}” is missing or not valid.',
        badEntry: '{{entry}} has no valid value for “{{field}}”.',
        repeated: '{{entry}} has the same id as an earlier entry.',
      },
      orphanOf: {
        project:
          '{{entry}} belongs to a project that is missing from the file.',
        task: '{{entry}} belongs to a task that is missing from the file.',
        practice:
          '{{entry}} belongs to a practice that is missing from the file.',
      },
      kinds: {
        project: 'Projects',
        member: 'Members',
        milestone: 'Milestones',
        task: 'Tasks',
        checklistItem: 'Checklist items',
        pastPlan: 'Earlier plans',
        timeEntry: 'Time entries',
        savedFilter: 'Saved filters',
        practice: 'Practices',
        practiceLog: 'Practice logs',
        badge: 'Badges',
        pause: 'Pauses',
        prayerLog: 'Prayer logs',
        dayReview: 'Reviews',
        placePeriod: 'Places',
        mosqueDay: 'Mosque times',
      },
    },
  },
  {
    backup: {
      title: 'Sicherung',
      about:
        'Eine Datei mit deinen Aufgaben, Einträgen, Rückblicken und Einstellungen. Sie ist nicht verschlüsselt, also bewahre sie geschützt auf. Deine Anmeldung und Premium enthält sie nicht.',
      export: 'Sicherung exportieren',
      exportFirst: 'Jetzige Daten erst exportieren',
      exported: '{{name}} wurde exportiert.',
      exportFailed:
        'Die Sicherung ließ sich nicht erstellen. Deine Daten sind unberührt. Prüfe den freien Speicher des Geräts und versuche es erneut.',
      exportFlawed:
        'Die Sicherung wurde exportiert, lässt sich so aber nicht importieren. {{cause}}',
      import: 'Sicherung importieren',
      unreadable:
        'Die Datei ließ sich nicht lesen. Speichere sie zuerst auf diesem Gerät.',
      refused: 'Diese Datei lässt sich nicht importieren',
      unchanged: 'Auf diesem Gerät hat sich nichts geändert.',
      confirmTitle: 'Sicherung importieren?',
      madeAt: 'Erstellt am {{date}} um {{time}}',
      inFile: 'Sicherung',
      onDevice: 'Jetzt',
      counts: '{{kind}}: {{inFile}} in der Sicherung, jetzt {{onDevice}}',
      replaces:
        'Alles auf diesem Gerät wird ersetzt, auch die Einstellungen. Das lässt sich nicht rückgängig machen.',
      synced:
        'Was mit deinem Konto synchronisiert ist, bleibt dort. Neuere Änderungen kommen mit der nächsten Synchronisierung zurück.',
      replace: 'Meine Daten ersetzen',
      restore: 'Wiederherstellen',
      imported: 'Sicherung wiederhergestellt',
      restart:
        'Deine Daten sind wiederhergestellt. Schließe die App und öffne sie neu, damit auch die Einstellungen folgen.',
      entry: 'Eintrag {{number}} unter {{kind}}',
      namedEntry: '„{{name}}“ (Eintrag {{number}} unter {{kind}})',
      problems: {
        empty: 'Die Datei ist leer.',
        notBackup:
          'Das ist keine Sicherung dieser App. Der Name einer Sicherung beginnt mit prayer-day-planner und endet auf .json.',
        cutOff:
          'Die Datei ist abgeschnitten oder beschädigt. Kopiere oder lade sie noch einmal, oder wähle eine andere Sicherung.',
        encoding:
          'Die Datei wurde in einer anderen Textcodierung neu gespeichert. Wähle das Original oder speichere sie als UTF-8.',
        tooLarge: 'Die Datei ist größer als die erlaubten {{limit}} MB.',
        newer:
          'Diese Sicherung stammt aus einer neueren Version der App (Format {{version}}). Aktualisiere die App, um sie zu importieren.',
        badOutline: 'In der Sicherung fehlt „{{field}}“ oder ist ungültig.',
        badEntry: '{{entry}} hat keinen gültigen Wert für „{{field}}“.',
        repeated: '{{entry}} hat dieselbe ID wie ein früherer Eintrag.',
      },
      orphanOf: {
        project: '{{entry}} gehört zu einem Projekt, das in der Datei fehlt.',
        task: '{{entry}} gehört zu einer Aufgabe, die in der Datei fehlt.',
        practice: '{{entry}} gehört zu einer Ibada, die in der Datei fehlt.',
      },
      kinds: {
        project: 'Projekte',
        member: 'Mitglieder',
        milestone: 'Meilensteine',
        task: 'Aufgaben',
        checklistItem: 'Checklistenpunkte',
        pastPlan: 'Frühere Pläne',
        timeEntry: 'Zeiteinträge',
        savedFilter: 'Gespeicherte Filter',
        practice: 'Ibadat',
        practiceLog: 'Ibadat-Einträge',
        badge: 'Abzeichen',
        pause: 'Pausen',
        prayerLog: 'Gebetseinträge',
        dayReview: 'Rückblicke',
        placePeriod: 'Orte',
        mosqueDay: 'Moscheezeiten',
      },
    },
  },
);
