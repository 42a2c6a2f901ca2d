module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the generated SQLite migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
