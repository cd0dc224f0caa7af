export const account = {
  account: {
    section: 'Konto und Synchronisierung',
    title: 'Konto',
    open: 'Anmelden oder Konto anlegen',
    openDetail: 'Nur zum Synchronisieren und Teilen nötig',
    belongsTo:
      'Dieser Planer gehört {{email}}. Ein anderes Konto bekommt einen eigenen.',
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
      text: 'Nur mit diesem Code kommst du wieder in dein Konto, wenn du dein Passwort vergisst, denn der Server verschickt keine E-Mails. Bewahre ihn sicher auf. Er wird nur jetzt angezeigt; in den Einstellungen bekommst du einen neuen.',
      renew: 'Neuer Notfallcode',
      renewText: 'Du bekommst einen neuen Code. Der alte gilt dann nicht mehr.',
      renewConfirm: 'Neuen Code erstellen',
      share: 'Code sichern',
      copy: 'Code kopieren',
      saved: 'Ich habe ihn gesichert',
    },
    change: {
      title: 'Passwort ändern',
      text: 'Deine anderen Geräte werden abgemeldet. Ihre Daten bleiben erhalten.',
      done: 'Dein Passwort wurde geändert.',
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
      lastAdmin:
        'Du verwaltest eine Moschee allein. Füge zuerst eine weitere Person hinzu oder entferne die Moschee, in den Einstellungen bei den Moscheezeiten.',
      appTooOld:
        'Aktualisiere die App, um weiter zu synchronisieren: Der Server ist neuer. Deine Änderungen warten auf diesem Gerät.',
      serverTooOld:
        'Der Server braucht ein Update: Diese App ist neuer. Sag der Person Bescheid, die ihn betreibt. Deine Änderungen warten auf diesem Gerät.',
      storage:
        'Beim Synchronisieren ließ sich auf diesem Gerät nicht lesen oder speichern. Prüfe den freien Speicher.',
      unavailable:
        'Der Server antwortet nicht richtig. Versuche es später erneut.',
    },
    sync: {
      done: 'Auf dem neuesten Stand',
      sharedDone: 'Geteilte Projekte sind aktuell',
      incomplete: 'Nicht alles ist synchronisiert',
      busy: 'Wird synchronisiert …',
      offline: 'Du bist offline',
      failed: 'Synchronisierung fehlgeschlagen, wird wiederholt',
      at: 'Zuletzt um {{time}} synchronisiert',
      nothingWaits: 'Nichts wartet aufs Senden',
      waiting_one: '{{count}} Änderung wartet aufs Senden',
      waiting_other: '{{count}} Änderungen warten aufs Senden',
      rejected_one:
        'Der Server hat {{count}} Änderung nicht angenommen. Sie bleibt auf diesem Gerät; tippe oben, um es erneut zu versuchen.',
      rejected_other:
        'Der Server hat {{count}} Änderungen nicht angenommen. Sie bleiben auf diesem Gerät; tippe oben, um es erneut zu versuchen.',
      unreadable_one:
        'Die App konnte {{count}} Eintrag nicht lesen. Er bleibt auf dem Server. Aktualisiere die App und tippe oben.',
      unreadable_other:
        'Die App konnte {{count}} Einträge nicht lesen. Sie bleiben auf dem Server. Aktualisiere die App und tippe oben.',
      lost: '„{{name}}“ wird nicht synchronisiert und muss neu geteilt werden. Auf diesem Gerät ist noch alles da.',
    },
    aside: {
      title: 'Beiseitegelegter Planer',
      of: 'Planer von {{email}}',
      unnamed: 'Ein früherer Planer',
      since: 'Beiseitegelegt am {{date}}',
      switched:
        'Dein eigener Planer ist geöffnet. Den anderen findest du in den Einstellungen.',
      text: 'Er bleibt vollständig auf diesem Gerät und öffnet sich wieder, wenn sich sein Konto anmeldet.',
      reopen: {
        title: 'Öffnen',
        text: 'Dafür wird der jetzt geöffnete Planer beiseitegelegt und sein Konto abgemeldet.',
        done: 'Der Planer ist geöffnet.',
      },
      takeOver: {
        title: 'Übernehmen',
        text: 'Er gehört dann {{email}}. Ist „Meinen Planer synchronisieren“ an, wird er ganz in dieses Konto hochgeladen. Tu das nur, wenn er dir gehört. Der jetzt geöffnete Planer wird beiseitegelegt.',
        done: 'Der Planer gehört jetzt dir.',
      },
      removeAside: {
        title: 'Vom Gerät entfernen',
        text: 'Was nie synchronisiert wurde, geht endgültig verloren. Öffne den Planer, um vorher eine Sicherung zu exportieren.',
        done: 'Der Planer wurde von diesem Gerät entfernt.',
      },
    },
    erase: {
      title: 'Diesen Planer entfernen',
      text: 'Aufgaben, Gebete, Rückblicke, Orte, eigene Gebetszeiten und Einstellungen werden von diesem Gerät gelöscht. Was synchronisiert wurde, bleibt in deinem Konto.',
      allSent: 'Alle Aufgaben, Gebete und Rückblicke sind in deinem Konto.',
      unsent_one:
        '{{count}} Eintrag wurde nie gesendet und geht verloren. Exportiere eine Sicherung, um ihn zu behalten.',
      unsent_other:
        '{{count}} Einträge wurden nie gesendet und gehen verloren. Exportiere eine Sicherung, um sie zu behalten.',
      confirm: 'Vom Gerät entfernen',
    },
    signOut: {
      title: 'Abmelden',
      text: 'Die Synchronisierung endet. Dein Planer bleibt auf diesem Gerät. Wer es benutzt, kann ihn öffnen.',
      andRemove: 'Abmelden und Planer entfernen',
      unsent_one:
        '{{count}} Änderung wird gesendet, wenn du dich wieder anmeldest.',
      unsent_other:
        '{{count}} Änderungen werden gesendet, wenn du dich wieder anmeldest.',
    },
    remove: {
      title: 'Konto löschen',
      text: 'Der Server löscht dein Konto, deinen synchronisierten Planer und die Projekte, die du teilst. Dieses Gerät behält, was es hat, außer Projekten, denen du beigetreten bist. Mitglieder und deine anderen Geräte können deine Projekte als eigene behalten. Das lässt sich nicht rückgängig machen.',
      onServer:
        'Dieses Gerät synchronisiert deinen Planer nicht. Aufgaben, Gebete und Rückblicke, die nur auf dem Server liegen, gehen verloren.',
      fetch: 'Vorher herunterladen',
      fetched: 'Dein Planer vom Server ist jetzt auf diesem Gerät.',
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
