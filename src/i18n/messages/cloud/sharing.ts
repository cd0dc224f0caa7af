import {defineMessages} from '../../defineMessages';

export const sharing = defineMessages(
  {
    sharing: {
      members: 'Members',
      pitch:
        'Share this project to plan it together and assign its tasks. Members see its tasks and milestones, and never your prayers, reviews or tracked time.',
      share: 'Share',
      invite: 'Invite someone',
      owner: 'Owner',
      me: '{{name}} (you)',
      assignee: 'Assigned to',
      nobody: 'Nobody',
      assignedToast: '{{name}} assigned you “{{title}}”',
      assignedNotice: '{{name}} assigned this to you in {{project}}.',
      signedOut:
        'You are signed out, so changes to this project stay on this device for now.',
      otherAccount:
        'This project came with another account, and is not synced with yours.',
      link: {
        title: 'Invite link',
        text: 'This link lets one person join, within {{days}} days. They need an account, but no Premium.',
        message: 'Join “{{project}}” in Prayer Day Planner: {{link}}',
        share: 'Send the link',
        copy: 'Copy the link',
      },
      remove: {
        title: 'Remove {{name}}',
        text: 'They lose access to this project, and their open tasks become unassigned.',
        confirm: 'Remove',
      },
      leave: {
        title: 'Leave project',
        text: 'Its tasks go from your devices. To come back, you need a new invite.',
        confirm: 'Leave',
      },
      forget: {
        title: 'Remove from this device',
        text: 'Its tasks go from this device, with any changes that were not synced. Its members keep it.',
        confirm: 'Remove',
      },
    },
    join: {
      title: 'Join a project',
      invited: 'You are invited to a shared project',
      signInText:
        'Sign in to see it. An account is free, and joining needs no Premium.',
      invitedBy:
        '{{name}} invites you to this project. Its members will see your name, and never your prayers, reviews or tracked time.',
      join: 'Join',
      already: 'You are a member of this project already.',
      open: 'Open project',
      expired: 'Invite expired',
      expiredText:
        'A link works for one person and for {{days}} days. Ask for a new one.',
      inApp: 'Open in the phone app',
      otherServer: 'This invite is for another server',
      otherServerText:
        'The project is on {{other}}, and this app uses {{address}}.',
      changeServer: 'Change the server',
      paste: {
        title: 'Join with a link',
        label: 'Invite link',
        error: 'Paste the whole link that you were sent.',
      },
    },
  },
  {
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
      otherAccount:
        'Dieses Projekt stammt von einem anderen Konto und wird nicht mit deinem synchronisiert.',
      link: {
        title: 'Einladungslink',
        text: 'Mit diesem Link kann eine Person innerhalb von {{days}} Tagen beitreten. Sie braucht ein Konto, aber kein Premium.',
        message: 'Mach bei „{{project}}“ im Prayer Day Planner mit: {{link}}',
        share: 'Link senden',
        copy: 'Link kopieren',
      },
      remove: {
        title: '{{name}} entfernen',
        text: 'Die Person verliert den Zugang zu diesem Projekt. Ihre offenen Aufgaben sind dann niemandem zugewiesen.',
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
  },
);
