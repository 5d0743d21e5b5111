module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest cannot evaluate the import() calls of React.lazy.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
