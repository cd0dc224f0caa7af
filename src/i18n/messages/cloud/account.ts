import {defineMessages} from '../../defineMessages';

export const account = defineMessages(
  {
    account: {
      section: 'Account and sync',
      title: 'Account',
      open: 'Sign in or create an account',
      openDetail: 'Only needed for sync and sharing',
      purpose:
        'You need an account only to sync, to share projects or to publish a mosque’s times.',
      signedInAs: 'Signed in as {{name}} ({{email}})',
      expired:
        'You have been signed out. Your data is still on this device. Sign in again to sync it.',
      mode: {
        signIn: 'I have an account',
        signUp: 'I’m new',
      },
      submit: {
        signIn: 'Sign in',
        signUp: 'Create account',
        recover: 'Set password',
      },
      name: 'Name',
      nameHint: 'Members of your shared projects see it.',
      email: 'Email',
      password: 'Password',
      newPassword: 'New password',
      passwordHint: 'At least {{min}} characters',
      showPassword: 'Show password',
      forgot: 'Forgot your password?',
      backToSignIn: 'Back to signing in',
      recoverTitle: 'Reset password',
      recoverText:
        'Enter the recovery code that you got with your account. Your other devices will be signed out.',
      planner: 'Sync my planner',
      plannerDetail:
        'Keeps your tasks, prayers and reviews on the server, for your other devices. When off, only shared projects are sent.',
      copied: 'Copied',
      copyFailed: 'That did not work. Select the text and copy it instead.',
      code: {
        title: 'Your recovery code',
        label: 'Recovery code',
        text: 'This code is the only way back in if you forget your password, as the server sends no email. Keep it somewhere safe. It is shown only now.',
        share: 'Save the code',
        copy: 'Copy the code',
        saved: 'I have kept it',
      },
      error: {
        name: 'Enter a name of up to {{limit}} characters.',
        email: 'Enter an email such as name@example.org.',
        password: 'Use {{min}} to {{max}} characters.',
        noPassword: 'Enter your password.',
        wrongPassword: 'That is not your password.',
        recoveryCode: 'Enter your recovery code.',
        wrongCode: 'This code does not match the email.',
      },
      failure: {
        offline: 'You’re offline. Connect, and try again.',
        unauthorized: 'You have been signed out. Sign in again.',
        wrongCredentials: 'The email or the password is wrong.',
        emailTaken: 'This email has an account already. Sign in instead.',
        forbidden: 'Only the project’s owner can do that.',
        notFound: 'This project is no longer shared with you.',
        projectTaken:
          'Another account shares this project already. Move its tasks to a new project to share them.',
        limitReached:
          'A limit is reached: 100 members and 200 open invites for a project, or 500 shared projects for an account.',
        tooManyRequests:
          'That was too many tries. Wait a quarter of an hour, and try again.',
        unavailable: 'The server is not answering properly. Try again later.',
      },
      sync: {
        done: 'Up to date',
        busy: 'Syncing…',
        offline: 'You’re offline',
        failed: 'Sync failed and will be tried again',
        at: 'Last synced at {{time}}',
        nothingWaits: 'Nothing is waiting to be sent',
        waiting_one: '{{count}} change is waiting to be sent',
        waiting_other: '{{count}} changes are waiting to be sent',
        rejected_one:
          'The server would not take {{count}} change, perhaps for lack of room. It stays on this device.',
        rejected_other:
          'The server would not take {{count}} changes, perhaps for lack of room. They stay on this device.',
      },
      otherPlanner: {
        title: 'This planner belongs to another account',
        text: 'The planner on this device was synced with {{email}}, so it is not sent to your account. To sync your own here, it has to be erased from this device, with all that {{email}} has not synced yet. Export a backup first if you are unsure.',
        keep: 'Keep it, without sync',
        replace: 'Erase it and sync mine',
      },
      signOut: {
        title: 'Sign out',
        text: 'Sync stops. Your data stays on this device.',
        unsent_one: '{{count}} change will be sent when you sign in again.',
        unsent_other: '{{count}} changes will be sent when you sign in again.',
      },
      remove: {
        title: 'Delete account',
        text: 'The server erases your account, your synced planner and the projects that you share, also for their members. This device keeps your planner and your own projects. This cannot be undone.',
        confirm: 'Delete for good',
        done: 'Your account has been deleted.',
      },
      server: {
        title: 'Server',
        address: 'Server address',
        hint: 'It holds accounts, shared projects and mosque times. Use only a server that you trust.',
        use: 'Use this server',
        reset: 'Use the standard server',
        signOutFirst:
          'Your account is on {{address}}. Sign out in Settings to use another server.',
        malformed: 'Enter an address such as https://planner.example.org.',
        insecure:
          'Use https://. Without it, others on the network could read your password.',
        silent:
          'No planner server answers there. Check the address and your connection.',
      },
    },
  },
  {
    account: {
      section: 'Konto und Synchronisierung',
      title: 'Konto',
      open: 'Anmelden oder Konto anlegen',
      openDetail: 'Nur zum Synchronisieren und Teilen nötig',
      purpose:
        'Ein Konto brauchst du nur zum Synchronisieren, für geteilte Projekte oder um Moscheezeiten zu veröffentlichen.',
      signedInAs: 'Angemeldet als {{name}} ({{email}})',
      expired:
        'Du wurdest abgemeldet. Deine Daten sind noch auf diesem Gerät. Melde dich wieder an, um sie zu synchronisieren.',
      mode: {
        signIn: 'Ich habe ein Konto',
        signUp: 'Ich bin neu',
      },
      submit: {
        signIn: 'Anmelden',
        signUp: 'Konto anlegen',
        recover: 'Passwort festlegen',
      },
      name: 'Name',
      nameHint: 'Mitglieder deiner geteilten Projekte sehen ihn.',
      email: 'E-Mail',
      password: 'Passwort',
      newPassword: 'Neues Passwort',
      passwordHint: 'Mindestens {{min}} Zeichen',
      showPassword: 'Passwort zeigen',
      forgot: 'Passwort vergessen?',
      backToSignIn: 'Zurück zur Anmeldung',
      recoverTitle: 'Neues Passwort',
      recoverText:
        'Gib den Notfallcode ein, den du mit deinem Konto bekommen hast. Deine anderen Geräte werden abgemeldet.',
      planner: 'Meinen Planer synchronisieren',
      plannerDetail:
        'Speichert Aufgaben, Gebete und Rückblicke für deine anderen Geräte auf dem Server. Sonst werden nur geteilte Projekte gesendet.',
      copied: 'Kopiert',
      copyFailed: 'Das hat nicht geklappt. Markiere den Text und kopiere ihn.',
      code: {
        title: 'Dein Notfallcode',
        label: 'Notfallcode',
        text: 'Nur mit diesem Code kommst du wieder in dein Konto, wenn du dein Passwort vergisst, denn der Server verschickt keine E-Mails. Bewahre ihn sicher auf. Er wird nur jetzt angezeigt.',
        share: 'Code sichern',
        copy: 'Code kopieren',
        saved: 'Ich habe ihn gesichert',
      },
      error: {
        name: 'Gib einen Namen mit höchstens {{limit}} Zeichen ein.',
        email: 'Gib eine E-Mail-Adresse wie name@example.org ein.',
        password: 'Verwende {{min}} bis {{max}} Zeichen.',
        noPassword: 'Gib dein Passwort ein.',
        wrongPassword: 'Das ist nicht dein Passwort.',
        recoveryCode: 'Gib deinen Notfallcode ein.',
        wrongCode: 'Dieser Code passt nicht zur E-Mail-Adresse.',
      },
      failure: {
        offline: 'Du bist offline. Verbinde dich und versuche es erneut.',
        unauthorized: 'Du wurdest abgemeldet. Melde dich wieder an.',
        wrongCredentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
        emailTaken:
          'Zu dieser E-Mail-Adresse gibt es schon ein Konto. Melde dich an.',
        forbidden: 'Das kann nur, wem das Projekt gehört.',
        notFound: 'Dieses Projekt wird nicht mehr mit dir geteilt.',
        projectTaken:
          'Ein anderes Konto teilt dieses Projekt schon. Verschiebe die Aufgaben in ein neues Projekt, um sie zu teilen.',
        limitReached:
          'Eine Grenze ist erreicht: 100 Mitglieder und 200 offene Einladungen je Projekt oder 500 geteilte Projekte je Konto.',
        tooManyRequests:
          'Das waren zu viele Versuche. Warte eine Viertelstunde und versuche es erneut.',
        unavailable:
          'Der Server antwortet nicht richtig. Versuche es später erneut.',
      },
      sync: {
        done: 'Auf dem neuesten Stand',
        busy: 'Wird synchronisiert …',
        offline: 'Du bist offline',
        failed: 'Synchronisierung fehlgeschlagen, wird wiederholt',
        at: 'Zuletzt um {{time}} synchronisiert',
        nothingWaits: 'Nichts wartet aufs Senden',
        waiting_one: '{{count}} Änderung wartet aufs Senden',
        waiting_other: '{{count}} Änderungen warten aufs Senden',
        rejected_one:
          'Der Server hat {{count}} Änderung nicht angenommen, vielleicht aus Platzmangel. Sie bleibt auf diesem Gerät.',
        rejected_other:
          'Der Server hat {{count}} Änderungen nicht angenommen, vielleicht aus Platzmangel. Sie bleiben auf diesem Gerät.',
      },
      otherPlanner: {
        title: 'Dieser Planer gehört zu einem anderen Konto',
        text: 'Der Planer auf diesem Gerät wurde mit {{email}} synchronisiert und wird deshalb nicht an dein Konto gesendet. Um deinen eigenen hier zu synchronisieren, muss er von diesem Gerät gelöscht werden, samt allem, was {{email}} noch nicht synchronisiert hat. Exportiere im Zweifel zuerst eine Sicherung.',
        keep: 'Behalten, nicht synchronisieren',
        replace: 'Löschen und meinen laden',
      },
      signOut: {
        title: 'Abmelden',
        text: 'Die Synchronisierung endet. Deine Daten bleiben auf diesem Gerät.',
        unsent_one:
          '{{count}} Änderung wird gesendet, wenn du dich wieder anmeldest.',
        unsent_other:
          '{{count}} Änderungen werden gesendet, wenn du dich wieder anmeldest.',
      },
      remove: {
        title: 'Konto löschen',
        text: 'Der Server löscht dein Konto, deinen synchronisierten Planer und die Projekte, die du teilst, auch für ihre Mitglieder. Auf diesem Gerät bleiben dein Planer und deine eigenen Projekte. Das lässt sich nicht rückgängig machen.',
        confirm: 'Endgültig löschen',
        done: 'Dein Konto wurde gelöscht.',
      },
      server: {
        title: 'Server',
        address: 'Adresse des Servers',
        hint: 'Dort liegen Konten, geteilte Projekte und Moscheezeiten. Nutze nur einen Server, dem du vertraust.',
        use: 'Diesen Server nutzen',
        reset: 'Standardserver nutzen',
        signOutFirst:
          'Dein Konto liegt auf {{address}}. Melde dich in den Einstellungen ab, um einen anderen Server zu nutzen.',
        malformed: 'Gib eine Adresse wie https://planner.example.org ein.',
        insecure:
          'Verwende https://. Sonst könnten andere im Netz dein Passwort mitlesen.',
        silent:
          'Dort antwortet kein Planer-Server. Prüfe die Adresse und deine Verbindung.',
      },
    },
  },
);
