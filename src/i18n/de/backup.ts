export const backup = {
  backup: {
    title: 'Sicherung',
    about:
      'Eine Datei mit deinen Aufgaben, Einträgen, Rückblicken und Einstellungen. Sie ist nicht verschlüsselt, also bewahre sie geschützt auf. Deine Anmeldung und Premium enthält sie nicht.',
    export: 'Sicherung exportieren',
    exportFirst: 'Jetzige Daten erst exportieren',
    exported: '{{name}} wurde exportiert.',
    handedOver:
      '{{name}} wurde zum Teilen übergeben. Prüfe, ob die Datei am gewählten Ort liegt.',
    exportFailed:
      'Die Sicherung ließ sich nicht erstellen. Deine Daten sind unberührt. Prüfe den freien Speicher des Geräts und versuche es erneut.',
    exportFlawed:
      'Die Sicherung wurde exportiert, lässt sich so aber nicht importieren. {{cause}}',
    import: 'Sicherung importieren',
    unreadable:
      'Die Datei ließ sich nicht lesen. Speichere sie zuerst auf diesem Gerät und prüfe den freien Speicher.',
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
      heldTime: 'Festgehaltene Uhrzeiten',
      livedDay: 'Vergangene Tage',
      mosqueDay: 'Moscheezeiten',
      workCalendar: 'Arbeitskalender',
      calendarEvent: 'Kalendertermine',
    },
  },
};
