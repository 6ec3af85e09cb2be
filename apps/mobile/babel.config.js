/** Jest cannot run `import()`, so the module is required in its place. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(template.expression.ast`Promise.resolve(require(${parentPath.node.arguments[0]}))`);
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], env: { test: { plugins: [importAsRequire] } } };
