export const account = {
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
};
