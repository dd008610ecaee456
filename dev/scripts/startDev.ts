import concurrently from 'concurrently';

import { DEFAULT_API_PORT, DEFAULT_METRO_PORT } from '../ports';

const apiPort = process.env.API_PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.METRO_PORT ?? DEFAULT_METRO_PORT;

console.log(`Browser preview: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev', cwd: 'server', env: { PORT: apiPort } },
    {
      name: 'metro',
      command: `expo start --port ${metroPort}`,
      cwd: 'dev',
      env: { EXPO_PUBLIC_API_PORT: apiPort },
      // Expo needs the terminal itself for its QR code and key commands.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefix: 'name' },
);

result.catch(() => {
  process.exitCode = 1;
});
