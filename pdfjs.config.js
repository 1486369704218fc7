const { cpSync } = require('node:fs');
const path = require('node:path');

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const DATA_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

/** Copies the files that pdf.js loads at run time to `public/`, which Expo ships with the app. */
function copyPdfjsData(projectRoot) {
  for (const name of DATA_DIRECTORIES) {
    cpSync(path.join(PACKAGE_DIRECTORY, name), path.join(projectRoot, 'public', 'pdfjs', name), {
      recursive: true,
    });
  }
}

module.exports = { copyPdfjsData };
