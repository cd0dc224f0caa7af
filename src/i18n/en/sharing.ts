export const sharing = {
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
    shareAgain: 'Share again',
    lostOwn:
      'The server no longer has this project, perhaps after a restore. All of it is still on this device. Share it again, and send each member a new link.',
    lostJoined:
      'The server no longer has you in this project: it was restored from an older copy, or the owner’s account is gone. All of it is still on this device. Ask for a new link, or keep it as your own.',
    invites: {
      title: 'Open invites',
      none: 'No link is waiting to be used.',
      made: 'Made {{date}}, {{time}}',
      until: 'Good until {{date}}',
      revoke: 'Revoke',
    },
    keep: {
      title: 'Keep as my own',
      text: 'Its tasks and milestones move to a private project. If you own it and it is still on the server, its members lose those tasks when you next sync.',
      confirm: 'Keep',
    },
    link: {
      title: 'Invite link',
      text: 'This link lets one person join, within {{days}} days. They need an account, but no Premium.',
      message: 'Join “{{project}}” in Prayer Day Planner: {{link}}',
      share: 'Send the link',
      copy: 'Copy the link',
    },
    remove: {
      title: 'Remove {{name}}',
      text: 'They lose access to this project, and their open tasks become unassigned. Links that have not been used yet stop working.',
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
};
