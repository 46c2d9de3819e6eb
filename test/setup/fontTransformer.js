const { pathToFileURL } = require('node:url');

/** An imported font is its file URL, so that tests can load the real typeface. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(pathToFileURL(filePath).href)};`,
  }),
};
