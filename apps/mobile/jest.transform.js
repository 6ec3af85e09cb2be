const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const babelJest = require('babel-jest');

const COMPILER = [
  readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  ...['@babel/core', 'babel-jest', 'babel-preset-expo'].map((name) => require(`${name}/package.json`).version),
];

/**
 * Babel, with a cache that outlasts a change to Jest's settings and serves every checkout on the machine.
 * Its own key holds absolute paths, and loads Babel's configuration anew for each file.
 */
exports.createTransformer = (options) => ({
  process: babelJest.createTransformer(options).process,
  getCacheKey: (source, file, { instrument }) =>
    hash('sha1', JSON.stringify([COMPILER, options, instrument, relative(__dirname, file)]) + source),
});
