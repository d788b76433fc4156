module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to per-component paths, so unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
