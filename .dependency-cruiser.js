/** Imports run down this list, never back up. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'queries',
  'store',
  'services',
  'domain',
  'model',
];

/** Libraries that talk to the device, which only services may import. */
const DEVICE_LIBRARIES = [
  '@notifee',
  '@react-native-async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents',
  'react-native-(fs|share|keychain|localize|sqlite-storage|geolocation-service|wear-connectivity|background-fetch)',
];

const rule = (name, from, to) => ({name, severity: 'error', from, to});

module.exports = {
  forbidden: [
    rule(
      'no-cycles',
      {},
      {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}},
    ),
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        `${layer}-imports-downward`,
        {path: `^src/${layer}/`},
        {path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`},
      ),
    ),
    rule(
      'rules-are-pure',
      {path: '^src/(domain|model)/'},
      {
        pathNot:
          '^src/(domain|model)/|node_modules/(zod|moment-hijri|papaparse|ical\\.js|read-excel-file|fflate|windows-iana|@exodus/bytes)/',
      },
    ),
    rule(
      'texts-and-theme-stand-alone',
      {path: '^src/(i18n|theme)/'},
      {path: '^src/', pathNot: '^src/(i18n|theme|domain|model)/'},
    ),
    rule(
      'server-shares-only-rules',
      {path: '^server/'},
      {path: '^src/', pathNot: '^src/(domain|model)/'},
    ),
    rule(
      'screens-read-through-named-queries',
      {path: '^src/(navigation|screens|components|hooks)/'},
      {path: '^src/(services/db|queries/cache)/'},
    ),
    rule('app-never-imports-server', {path: '^src/'}, {path: '^server/'}),
    rule(
      'devices-behind-services',
      {pathNot: '^src/services/'},
      {path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/`},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '\\.test\\.|/testing/'},
    tsPreCompilationDeps: true,
    preserveSymlinks: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
