/** The settings of a connection to a database on disk. */
export const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // A save that the app has confirmed must survive a power loss.
  'synchronous = FULL',
  // Ids are random, so each pulled page touches most of the id index. The defaults, a 2 MB cache and
  // a checkpoint every 1,000 pages, would read and write that index again for each one.
  'cache_size = -16000',
  'wal_autocheckpoint = 8000',
];
