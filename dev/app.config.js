// Only fields without paths: relative paths in app.json would resolve against this directory.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require("../app.json").expo;

module.exports = { name, slug, version, scheme, orientation, userInterfaceStyle, experiments };
