const path = require("node:path");

/** Makes a required asset equal its project-relative path, so that tests can tell assets apart. */
module.exports = {
  process(_source, filePath, { config }) {
    const assetPath = path.relative(config.rootDir, filePath).replaceAll(path.sep, "/");
    return { code: `module.exports = ${JSON.stringify(assetPath)};` };
  },
};
