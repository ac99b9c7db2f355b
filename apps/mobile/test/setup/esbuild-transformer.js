const { transformSync } = require('esbuild');

exports.process = function transformModule(sourceText, sourcePath) {
  const loader = /\.(tsx?)$/.exec(sourcePath)?.[1] ?? 'jsx';
  return { code: transformSync(sourceText, { loader, format: 'cjs', jsx: 'automatic' }).code };
};
