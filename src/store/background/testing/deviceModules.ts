/** The small native modules: storage, the keychain, the region, GPS and links. */
export function createDeviceModules(phone) {
  const values = new Map();
  const secrets = new Map();
  const answer = () => (phone.location ? 'granted' : 'denied');

  return {
    RNAsyncStorage: {
      getValues: async (_db, keys) =>
        keys.map(key => ({key, value: values.get(key) ?? null})),
      setValues: async (_db, entries) =>
        entries.forEach(({key, value}) => values.set(key, value)),
      removeValues: async (_db, keys) =>
        keys.forEach(key => values.delete(key)),
      getKeys: async () => [...values.keys()],
    },
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: async ({service}) =>
        secrets.get(service) ?? false,
      async setGenericPasswordForOptions({service}, username, password) {
        secrets.set(service, {service, username, password});
        return {service, storage: 'keychain'};
      },
      resetGenericPasswordForOptions: async ({service}) =>
        secrets.delete(service),
    },
    RNLocalize: {
      getLocales: () => [{languageTag: 'en-GB'}],
      getCountry: () => 'DE',
      getTimeZone: () => phone.timeZone,
      uses24HourClock: () => true,
    },
    PermissionsAndroid: {requestPermission: async () => answer()},
    RNFusedLocation: {
      requestAuthorization: async () => answer(),
      getCurrentPosition: (_options, found, failed) =>
        phone.location === 'noFix'
          ? failed({code: 3, message: 'Location request timed out.'})
          : found({coords: phone.location}),
    },
    // With scenes, iOS no longer knows the launching link.
    LinkingManager: {getInitialURL: async () => null},
    IntentAndroid: {getInitialURL: async () => phone.intentLink},
    WearConnectivity: {
      sendMessage: receipt => phone.watch.receipts.push(receipt),
    },
    Companion: {
      publish: async snapshot => (phone.snapshot = JSON.parse(snapshot)),
      pendingTicks: async () => phone.watch.ticks,
    },
  };
}
