const babelJest = require('babel-jest');
const sucrase = require('sucrase');

/**
 * Compiles with Sucrase, which is many times quicker than Babel and keeps line numbers. Babel gets
 * the few files of React Native whose Flow syntax is too new for Sucrase.
 */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  });
  return {
    process(source, path, options) {
      try {
        return compile(source.replaceAll('process.env.EXPO_OS', `'${platform}'`), path);
      } catch {
        return babel.process(source, path, options);
      }
    },
  };
};

const compile = (source, filePath) =>
  sucrase.transform(source, {
    filePath,
    transforms: [
      /\.tsx?$/.test(filePath) ? 'typescript' : 'flow',
      ...(filePath.endsWith('.ts') ? [] : ['jsx']),
      'imports',
      'jest',
    ],
    jsxRuntime: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    production: true,
    disableESTransforms: true,
  });
