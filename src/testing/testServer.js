import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {createApiClient} from './apiClient';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const EXECUTABLE =
  process.env.PODEIR_DEV_SERVER ??
  path.join(PROJECT_ROOT, 'server/target/debug/examples/dev');

/**
 * Starts a server process and resolves once it prints its address.
 * @returns {Promise<{url: string, pid: number, stop: () => Promise<void>}>}
 */
export function startServerProcess(executable, args, options) {
  const child = spawn(executable, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputLines = [];
  async function stop() {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill();
      await once(child, 'exit');
    }
  }
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        outputLines.push(line);
        const url = /Listening on (http:\/\/[\d.:]+)/i.exec(line)?.[1];
        if (url) {
          resolve({url, pid: child.pid, stop});
        }
      });
    }
    child.on('error', reject);
    child.on('close', code =>
      reject(
        new Error(
          `Server exited with code ${code}:\n${outputLines.join('\n')}`,
        ),
      ),
    );
  });
}

/** Starts the server's dev entry on a free port, with its API client. */
export async function startTestServer(
  args = ['--in-memory', '--no-seed', '--port', '0'],
) {
  const assetsDirectory = path.join(PROJECT_ROOT, 'build/assets');
  const {url, stop} = await startServerProcess(EXECUTABLE, [
    '--assets-directory',
    assetsDirectory,
    ...args,
  ]);
  return {url, stop, ...createApiClient(url)};
}
