module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // First, as it needs the source as it was written.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro runs `import()` itself; Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
