import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { testLogin } from '@/server/dev/testLogin';
import { concurrently } from 'concurrently';
import { DEV_API_PORT, DEV_BUNDLER_PORT } from '@/dev/ports';
import { offlineExpoEnvironment } from './offlineExpoEnvironment';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error('server/node_modules is missing. Run: npm ci --prefix server');
  process.exit(1);
}

console.log(`
Roomglint
  Browser preview  http://localhost:${DEV_BUNDLER_PORT}
  Phone            http://${getLanAddress()}:${DEV_BUNDLER_PORT} (enter it in a development build on the same network)
  Test login       ${testLogin.email} / ${testLogin.password}
  AI answers       ${process.env.AI_PROVIDER || 'canned (set AI_PROVIDER, AI_MODEL and AI_API_KEY for a real model)'}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server', env: { PORT: DEV_API_PORT } },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${DEV_BUNDLER_PORT}`,
      env: offlineExpoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'green'] },
);
result.catch(() => process.exit(1));
