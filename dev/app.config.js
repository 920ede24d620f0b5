const { expo } = require('../app.json');

/** Asset paths are relative to the project root, which is one level deeper here. */
function rebaseAssetPath(_key, value) {
  return typeof value === 'string' && value.startsWith('./assets/') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebaseAssetPath),
  platforms: [...expo.platforms, 'web'],
};
