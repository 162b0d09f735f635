module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: (file) => file?.includes('node_modules'),
      plugins: ['@lingui/babel-plugin-lingui-macro'],
    },
  ],
};
