const appConfig = require('../../mobile/babel.config');

/** Metro compiles `import()` itself, and Jest's CommonJS runtime does not support it. */
function transformDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath: call }, { file }) {
        const interop = file.addHelper('interopRequireWildcard');
        const [source] = call.node.arguments;
        call.replaceWith(
          template.expression
            .ast`Promise.resolve().then(() => ${interop}(require(${source})))`,
        );
      },
    },
  };
}

module.exports = {
  presets: appConfig.presets,
  plugins: [transformDynamicImport, ...appConfig.plugins],
};
