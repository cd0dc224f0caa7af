export const account = {
  account: {
    section: 'Account and sync',
    title: 'Account',
    open: 'Sign in or create an account',
    openDetail: 'Only needed for sync and sharing',
    belongsTo:
      'This planner belongs to {{email}}. Another account gets its own.',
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
      text: 'This code is the only way back in if you forget your password, as the server sends no email. Keep it somewhere safe. It is shown only now; Settings can make a new one.',
      renew: 'New recovery code',
      renewText: 'You get a new code, and the old one stops working.',
      renewConfirm: 'Make a new code',
      share: 'Save the code',
      copy: 'Copy the code',
      saved: 'I have kept it',
    },
    change: {
      title: 'Change password',
      text: 'Your other devices will be signed out. They keep their data.',
      done: 'Your password has been changed.',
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
      lastAdmin:
        'You are the only admin of a mosque. Add another admin or remove the mosque first, under Settings → Publish a mosque’s times.',
      appTooOld:
        'Update this app to go on syncing: the server is newer. Your changes wait on this device.',
      serverTooOld:
        'The server needs an update: this app is newer. Tell whoever runs it. Your changes wait on this device.',
      storage:
        'Sync could not read or save on this device. Check that it has free storage.',
      unavailable: 'The server is not answering properly. Try again later.',
    },
    sync: {
      done: 'Up to date',
      sharedDone: 'Shared projects are up to date',
      incomplete: 'Not everything is synced',
      busy: 'Syncing…',
      offline: 'You’re offline',
      failed: 'Sync failed and will be tried again',
      at: 'Last synced at {{time}}',
      nothingWaits: 'Nothing is waiting to be sent',
      waiting_one: '{{count}} change is waiting to be sent',
      waiting_other: '{{count}} changes are waiting to be sent',
      rejected_one:
        'The server would not take {{count}} change. It stays on this device; tap above to try again.',
      rejected_other:
        'The server would not take {{count}} changes. They stay on this device; tap above to try again.',
      unreadable_one:
        'This app could not read {{count}} entry, which stays on the server. Update the app, and tap above.',
      unreadable_other:
        'This app could not read {{count}} entries, which stay on the server. Update the app, and tap above.',
      lost: '“{{name}}” is not being synced and has to be shared again. All of it is still on this device.',
    },
    aside: {
      title: 'A planner that is put aside',
      of: 'Planner of {{email}}',
      unnamed: 'An earlier planner',
      since: 'Put aside on {{date}}',
      switched:
        'Your own planner is open. The other one is put aside, and Settings lists it.',
      text: 'It is kept whole on this device, and comes back when its account signs in.',
      reopen: {
        title: 'Open it',
        text: 'The planner that is open now is put aside in turn, and its account is signed out.',
        done: 'The planner is open.',
      },
      takeOver: {
        title: 'Make it mine',
        text: 'It then belongs to {{email}}, and with “Sync my planner” on, all of it is uploaded to that account. Do this only if it is yours. The planner that is open now is put aside.',
        done: 'The planner is yours now.',
      },
      removeAside: {
        title: 'Remove from this device',
        text: 'Whatever was never synced is lost for good. To export a backup first, open the planner.',
        done: 'The planner has been removed from this device.',
      },
    },
    erase: {
      title: 'Remove this planner',
      text: 'Its tasks, prayers, reviews, places, own prayer times and settings are erased from this device. What was synced stays in your account.',
      allSent: 'All tasks, prayers and reviews are in your account.',
      unsent_one:
        '{{count}} entry was never sent and will be lost. Export a backup to keep it.',
      unsent_other:
        '{{count}} entries were never sent and will be lost. Export a backup to keep them.',
      confirm: 'Remove from this device',
    },
    signOut: {
      title: 'Sign out',
      text: 'Sync stops. Your planner stays on this device, where anyone who uses it can open it.',
      andRemove: 'Sign out and remove the planner',
      unsent_one: '{{count}} change will be sent when you sign in again.',
      unsent_other: '{{count}} changes will be sent when you sign in again.',
    },
    remove: {
      title: 'Delete account',
      text: 'The server erases your account, your synced planner and the projects that you share. This device keeps what it has, except projects that you joined. Members and your other devices can keep your projects as their own. This cannot be undone.',
      onServer:
        'This device does not sync your planner. Tasks, prayers and reviews that only the server has will be lost.',
      fetch: 'Fetch them first',
      fetched: 'Your planner from the server is on this device now.',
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
};
