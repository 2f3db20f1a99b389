// Builds the iOS and Android release bundles as the native builds do, and checks them.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import findDevelopmentSources from './native/findDevelopmentSources.js';

const ROOT = join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = join(ROOT, 'build/bundles');
const API_URL = 'https://podeir.example';
const HERMES_DIRECTORY = {linux: 'linux64-bin', darwin: 'osx-bin'}[
  process.platform
];

function runCommand(command, commandArguments, environment) {
  const {status, stdout, stderr, error} = spawnSync(command, commandArguments, {
    cwd: ROOT,
    env: {...process.env, ...environment},
    encoding: 'utf8',
  });
  if (error) {
    throw error;
  }
  return {hasSucceeded: status === 0, output: stdout + stderr};
}

function assertSuccess({hasSucceeded, output}, description) {
  if (!hasSucceeded) {
    throw new Error(`${description} failed:\n${output}`);
  }
}

function buildBundle(platform, bundlePath, apiUrl) {
  return runCommand(
    join(ROOT, 'node_modules/.bin/expo'),
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  return runCommand(
    join(
      ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMES_DIRECTORY,
      'hermesc',
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
}

function checkMissingApiUrl() {
  const bundlePath = join(OUTPUT_DIRECTORY, 'refused.js');
  const {hasSucceeded, output} = buildBundle('android', bundlePath, undefined);
  if (hasSucceeded || !output.includes('needs EXPO_PUBLIC_API_URL')) {
    throw new Error(
      `A bundle without EXPO_PUBLIC_API_URL was not refused:\n${output}`,
    );
  }
  console.log('A release bundle without EXPO_PUBLIC_API_URL is refused.');
}

function checkBundle(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  assertSuccess(
    buildBundle(platform, bundlePath, API_URL),
    `The ${platform} bundle`,
  );

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error(`The ${platform} bundle does not contain ${API_URL}`);
  }

  assertSuccess(
    compileBytecode(bundlePath, bytecodePath),
    `Hermes on the ${platform} bundle`,
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkMissingApiUrl();
checkBundle('ios');
checkBundle('android');
