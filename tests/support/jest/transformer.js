const babelJest = require('babel-jest');

/**
 * babel-jest, with a cache key that leaves out Jest's project configuration. The component and
 * acceptance projects of one platform then compile React Native once instead of twice.
 */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  const configString = JSON.stringify(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, path, options) =>
      transformer.getCacheKey(source, path, { ...options, configString }),
  };
};
