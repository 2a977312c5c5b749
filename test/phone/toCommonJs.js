// A Jest transformer, for libraries that are plain JavaScript but ship as ES modules.
const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) => ({
  code: transformSync(source, { sourcefile, format: 'cjs' }).code,
});
