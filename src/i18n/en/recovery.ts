export const recovery = {
  recovery: {
    otherTab: {
      title: 'Open in another tab',
      text: 'Your planner can be open in one tab at a time. Close the other tab, and this one carries on by itself.',
    },
    failed: {
      title: 'Your planner could not be opened',
      text: 'Nothing has been deleted. Check that the device has free storage, and try again.',
    },
    lost: {
      title: 'Your planner’s data is gone',
      text: 'The browser or the system has cleared this app’s database, with your tasks, prayers and reviews. Import a backup if you have one. What was synced comes back by itself once you are signed in.',
      goOn: 'Go on without a backup',
    },
    log: {
      about:
        'The app keeps a short log of its failures on this device. It holds nothing that you wrote.',
      share: 'Share the log',
      empty: 'Nothing has gone wrong, so the log is empty.',
      failed: 'The log could not be shared.',
    },
    newer: {
      title: 'Update the app',
      text: 'A newer version of the app last saved your planner, and this one cannot open it. Nothing has been deleted.',
    },
    noStorage: {
      title: 'This browser cannot store your planner',
      text: 'Use a current browser outside private mode, allow it to keep site data, and open the app over HTTPS or on localhost.',
    },
    render: {
      title: 'This screen could not be shown',
      text: 'Everything that you have saved is safe.',
    },
    toToday: 'Go to Today',
    lastResort:
      'If nothing helps: export a backup, reinstall the app (in a browser, clear this site’s data) and import that backup or an earlier one. Reinstalling deletes the data on this device.',
    details: 'Details: {{message}}',
  },
};
