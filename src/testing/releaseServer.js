import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createApiClient} from './apiClient';
import {startServerProcess} from './testServer';

const RELEASE_DIRECTORY = path.resolve(__dirname, '../../build/release');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** An SMTP server on loopback that keeps each mail as the dev entry lists it. */
async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, callback) {
      const {to, text} = await simpleParser(stream);
      messages.unshift({to: to.text, code: /\b\d{6}\b/.exec(text)[0]});
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    listMail: async () => messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/**
 * Runs a copy of build/release in a temporary directory, with an SMTP server of
 * its own. `settings` are further environment variables.
 */
export async function startReleaseServer(settings) {
  const directory = mkdtempSync(path.join(tmpdir(), 'podeir-release-'));
  cpSync(RELEASE_DIRECTORY, directory, {recursive: true});
  const smtpServer = await startSmtpServer();
  const address = `127.0.0.1:${await findFreePort()}`;
  const executable = path.join(directory, 'podeir-server');
  const options = {
    cwd: directory,
    env: {
      DATABASE_URL: 'sqlite://podeir.db',
      LISTEN_ADDRESS: address,
      PUBLIC_URL: `http://${address}`,
      SESSION_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Pode Ir <podeir@school.example>',
      ...settings,
    },
  };
  let serverProcess = await startServerProcess(executable, [], options);
  return {
    url: serverProcess.url,
    ...createApiClient(serverProcess.url, {listMail: smtpServer.listMail}),
    getPid: () => serverProcess.pid,
    async restart() {
      await serverProcess.stop();
      serverProcess = await startServerProcess(executable, [], options);
    },
    async stop() {
      await serverProcess.stop();
      await smtpServer.stop();
      rmSync(directory, {recursive: true});
    },
  };
}
