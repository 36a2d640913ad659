module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro handles import() itself; Jest's module system has none. music-metadata uses it.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
