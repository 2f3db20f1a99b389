// Leaves the release server and its assets in build/release/.
import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('build/release');

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
execFileSync(
  process.execPath,
  ['web/build.mjs', path.join(OUTPUT_DIRECTORY, 'assets')],
  {stdio: 'inherit'},
);
execFileSync('cargo', ['build', '--release', '--locked'], {
  cwd: 'server',
  stdio: 'inherit',
});
copyFileSync(
  'server/target/release/podeir-server',
  path.join(OUTPUT_DIRECTORY, 'podeir-server'),
);
console.log(`Built ${OUTPUT_DIRECTORY}`);
