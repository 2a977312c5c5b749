// A Jest transformer for libraries that hold no Flow. Babel would take most of a cold run over them.
const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

exports.process = (source, sourcefile, { transformerConfig: { platform } }) => ({
  code: transformSync(source, {
    sourcefile,
    loader: LOADERS[path.extname(sourcefile)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  }).code,
});
