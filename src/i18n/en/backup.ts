export const backup = {
  backup: {
    title: 'Backup',
    about:
      'One file with your tasks, logs, reviews and settings. It is not encrypted, so keep it somewhere private. It holds neither your sign-in nor Premium.',
    export: 'Export a backup',
    exportFirst: 'Export the current data first',
    exported: 'Exported {{name}}.',
    handedOver:
      '{{name}} was handed to the share sheet. Check that it is where you saved it.',
    exportFailed:
      'The backup could not be made. Your data is untouched. Check that the device has free storage, and try again.',
    exportFlawed:
      'The backup was exported, but it cannot be imported as it is. {{cause}}',
    import: 'Import a backup',
    unreadable:
      'The file could not be read. Save it to this device first, and check that there is free storage.',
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
      project: '{{entry}} belongs to a project that is missing from the file.',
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
      heldTime: 'Kept task times',
      livedDay: 'Lived days',
      mosqueDay: 'Mosque times',
      workCalendar: 'Work calendars',
      calendarEvent: 'Calendar events',
    },
  },
};
