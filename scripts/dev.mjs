import concurrently from 'concurrently';

const DEFAULT_API_PORT = '3000';
const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const metroHost = process.env.HOST ?? '127.0.0.1';

const query = apiPort === DEFAULT_API_PORT ? '' : `?apiPort=${apiPort}`;
console.log(`App preview: http://localhost:${metroPort}/preview${query}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: `react-native start --host ${metroHost} --port ${metroPort}` },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
