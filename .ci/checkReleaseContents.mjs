// Fails when a release artifact contains development code. Build the artifacts first:
//   npm run build:android && npm run build:ios && npm run build:web -- --sourcemap hidden
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import process from 'node:process';
import { build } from 'vite';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const DEVELOPMENT_PATH = /(^|\/)(dev|e2e|bench|testing)\/|\.test\.js$/;

function listBundledPaths(buildDirectory) {
  const directory = join(ROOT_DIRECTORY, buildDirectory);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter(name => name.endsWith('.map'))
    .flatMap(name => JSON.parse(readFileSync(join(directory, name))).sources)
    .map(source => resolve(directory, source));
}

/** The server is released unbundled. Bundling it in memory follows its imports, dynamic ones too. */
async function listImportedPaths(entryPath) {
  const paths = [];
  await build({
    root: ROOT_DIRECTORY,
    configFile: false,
    logLevel: 'error',
    build: { ssr: entryPath, write: false },
    plugins: [{ name: 'collect-paths', moduleParsed: ({ id }) => paths.push(id) }],
  });
  return paths;
}

function listProblems({ entryPath, absolutePaths }) {
  const paths = absolutePaths
    .map(path => relative(ROOT_DIRECTORY, path))
    .filter(path => !path.includes('node_modules/'));
  if (!paths.includes(entryPath)) {
    return [`has no source map that lists ${entryPath}`];
  }
  return paths.filter(path => DEVELOPMENT_PATH.test(path)).map(path => `contains ${path}`);
}

const artifacts = [
  {
    name: 'Android bundle',
    entryPath: 'index.js',
    absolutePaths: listBundledPaths('build/android'),
  },
  { name: 'iOS bundle', entryPath: 'index.js', absolutePaths: listBundledPaths('build/ios') },
  {
    name: 'Desktop build',
    entryPath: 'web/index.js',
    absolutePaths: listBundledPaths('build/web/assets'),
  },
  {
    name: 'Server',
    entryPath: 'server/src/main.js',
    absolutePaths: await listImportedPaths('server/src/main.js'),
  },
];

for (const artifact of artifacts) {
  const problems = listProblems(artifact);
  if (problems.length === 0) {
    console.log(`${artifact.name} contains no development code.`);
  } else {
    problems.forEach(problem => console.error(`${artifact.name} ${problem}.`));
    process.exitCode = 1;
  }
}
