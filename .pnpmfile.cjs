// The server ships one prebuilt script from Scalar's package, which needs none of its 200 dependencies.
module.exports.hooks = {
  readPackage: (manifest) =>
    manifest.name === '@scalar/api-reference' ? { ...manifest, dependencies: {}, engines: {} } : manifest,
};
