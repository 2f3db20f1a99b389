const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|e2e|fixtures|src\/testing)\/|^\/src\/.*\.test\./;

/**
 * Returns the entries of a source map's `sources` that must not be in a release.
 * Expo writes them from the project root, with a leading slash.
 */
module.exports = function findDevelopmentSources(sources) {
  if (!sources.includes('/App.jsx')) {
    throw new Error(
      '`sources` lacks "/App.jsx", so its path format is unknown',
    );
  }
  return sources.filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
};
