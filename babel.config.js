module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's generated migrations import their .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
