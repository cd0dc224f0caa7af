export const sharing = {
  sharing: {
    members: 'Mitglieder',
    pitch:
      'Teile dieses Projekt, um es gemeinsam zu planen und Aufgaben zuzuweisen. Mitglieder sehen seine Aufgaben und Meilensteine, aber nie deine Gebete, Rückblicke oder erfassten Zeiten.',
    share: 'Teilen',
    invite: 'Jemanden einladen',
    owner: 'Leitung',
    me: '{{name}} (du)',
    assignee: 'Zugewiesen an',
    nobody: 'Niemanden',
    assignedToast: '{{name}} hat dir „{{title}}“ zugewiesen',
    assignedNotice: '{{name}} hat dir das in {{project}} zugewiesen.',
    signedOut:
      'Du bist abgemeldet. Änderungen an diesem Projekt bleiben vorerst auf diesem Gerät.',
    shareAgain: 'Neu teilen',
    lostOwn:
      'Der Server kennt dieses Projekt nicht mehr, vielleicht nach einer Wiederherstellung. Auf diesem Gerät ist noch alles da. Teile es neu und schicke jedem Mitglied einen neuen Link.',
    lostJoined:
      'Der Server führt dich nicht mehr in diesem Projekt: Er wurde auf einen älteren Stand gesetzt, oder das Konto der Leitung wurde gelöscht. Auf diesem Gerät ist noch alles da. Bitte um einen neuen Link oder behalte es als eigenes Projekt.',
    invites: {
      title: 'Offene Einladungen',
      none: 'Es gibt keinen unbenutzten Link.',
      made: 'Erstellt: {{date}}, {{time}}',
      until: 'Gültig bis {{date}}',
      revoke: 'Zurückziehen',
    },
    keep: {
      title: 'Als eigenes behalten',
      text: 'Aufgaben und Meilensteine kommen in ein privates Projekt. Wenn es dir gehört und noch auf dem Server liegt, verlieren die Mitglieder diese Aufgaben bei deiner nächsten Synchronisierung.',
      confirm: 'Behalten',
    },
    link: {
      title: 'Einladungslink',
      text: 'Mit diesem Link kann eine Person innerhalb von {{days}} Tagen beitreten. Sie braucht ein Konto, aber kein Premium.',
      message: 'Mach bei „{{project}}“ im Prayer Day Planner mit: {{link}}',
      share: 'Link senden',
      copy: 'Link kopieren',
    },
    remove: {
      title: '{{name}} entfernen',
      text: 'Die Person verliert den Zugang zu diesem Projekt. Ihre offenen Aufgaben sind dann niemandem zugewiesen. Noch unbenutzte Links gelten nicht mehr.',
      confirm: 'Entfernen',
    },
    leave: {
      title: 'Projekt verlassen',
      text: 'Seine Aufgaben verschwinden von deinen Geräten. Um zurückzukommen, brauchst du eine neue Einladung.',
      confirm: 'Verlassen',
    },
    forget: {
      title: 'Von diesem Gerät entfernen',
      text: 'Seine Aufgaben verschwinden von diesem Gerät, samt nicht synchronisierten Änderungen. Die Mitglieder behalten es.',
      confirm: 'Entfernen',
    },
  },
  join: {
    title: 'Projekt beitreten',
    invited: 'Du bist zu einem geteilten Projekt eingeladen',
    signInText:
      'Melde dich an, um es zu sehen. Ein Konto ist kostenlos, und zum Beitreten brauchst du kein Premium.',
    invitedBy:
      '{{name}} lädt dich zu diesem Projekt ein. Die Mitglieder sehen deinen Namen, aber nie deine Gebete, Rückblicke oder erfassten Zeiten.',
    join: 'Beitreten',
    already: 'Du bist schon Mitglied dieses Projekts.',
    open: 'Projekt öffnen',
    expired: 'Einladung abgelaufen',
    expiredText:
      'Ein Link gilt für eine Person und {{days}} Tage. Bitte um einen neuen.',
    inApp: 'In der Handy-App öffnen',
    otherServer: 'Diese Einladung gilt für einen anderen Server',
    otherServerText:
      'Das Projekt liegt auf {{other}}, diese App nutzt {{address}}.',
    changeServer: 'Server wechseln',
    paste: {
      title: 'Mit einem Link beitreten',
      label: 'Einladungslink',
      error: 'Füge den ganzen Link ein, den du bekommen hast.',
    },
  },
};
