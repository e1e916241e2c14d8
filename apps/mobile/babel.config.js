// Either library's index would run every component at start-up, where a handful are used.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      test: (file) => /react-native-web[\\/]dist[\\/]index\.js$/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
