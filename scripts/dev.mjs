// Starts the server's dev entry, Metro for phones and the browser preview.
// Arguments go to the dev entry: `npm run dev -- --in-memory`.
import concurrently from 'concurrently';

const expoEnvironment = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const ADDRESSES = `
  App preview    http://localhost:8082
  Web platform   http://127.0.0.1:8080
  Sample form    http://127.0.0.1:8080/e/K7P2QX
  Metro (phones) http://localhost:8081
  Test login     professora@escola.example; its code is printed here

  Ctrl-C stops everything.
`;

const {commands, result} = concurrently(
  [
    {
      name: 'server',
      prefixColor: 'yellow',
      command: 'cargo run --locked --example dev -- {@}',
      cwd: 'server',
    },
    {
      name: 'metro',
      prefixColor: 'cyan',
      command: 'expo start --port 8081',
      env: expoEnvironment,
    },
    {
      name: 'preview',
      prefixColor: 'magenta',
      command: 'expo start --web --localhost --port 8082 dev',
      env: expoEnvironment,
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
  },
);

commands[0].stdout.subscribe(output => {
  if (String(output).includes('Listening on')) {
    console.log(ADDRESSES);
  }
});

await result.catch(() => {
  process.exitCode = 1;
});
