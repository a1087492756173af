import concurrently from 'concurrently';

const DEFAULT_API_PORT = '3000';
const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

// Metro accepts a browser's requests only from the origin named by --host, or localhost without it.
// With HOST set, for a phone on the network, Metro listens on every interface.
const metroHostOption = process.env.HOST ? '' : '--host localhost';

const query = apiPort === DEFAULT_API_PORT ? '' : `?apiPort=${apiPort}`;
console.log(`App preview: http://localhost:${metroPort}/preview${query}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} ${metroHostOption}`,
      // Android emulators reach the host's loopback interface over IPv4 only.
      env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
