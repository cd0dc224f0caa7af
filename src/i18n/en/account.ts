export const account = {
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
};
