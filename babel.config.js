module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, and the FormatJS polyfills use static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  // Metro does no tree shaking, so Paper's plugin imports only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
