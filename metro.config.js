const { getDefaultConfig } = require('expo/metro-config');

const { copyPdfjsData } = require('./pdfjs.config');

copyPdfjsData(__dirname);

const config = getDefaultConfig(__dirname);
// Clones share Metro's cache, and a transformed DOM component contains its absolute path.
config.cacheVersion = __dirname;
// Drizzle's generated migrations import .sql files.
config.resolver.sourceExts.push('sql');
config.resolver.blockList.push(/[\\/](\.venv|test-results)[\\/]/);

module.exports = config;
