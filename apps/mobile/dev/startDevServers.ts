// Starts the API, Metro for a phone and the browser preview. With --live, the API uses the real
// forecast provider.
import os from 'node:os';

import concurrently from 'concurrently';

/** A phone reaches this computer by its address on the local network. */
function findLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

const apiScript = process.argv.includes('--live') ? 'dev:live' : 'dev';
const lanApiUrl = `http://${findLanAddress()}:3000`;

console.log(`
  Browser preview    http://localhost:8082
  Mail inbox         http://localhost:1080
  API                http://localhost:3000 (from a phone: ${lanApiUrl})
  Metro for a phone  http://localhost:8081
`);

const { result } = concurrently(
  [
    { name: 'api', command: `npm run --silent ${apiScript} --prefix ../api` },
    { name: 'preview', command: 'npm run --silent preview', env: { BROWSER: 'none' } },
    {
      name: 'phone',
      command: 'npm run --silent start',
      // Metro keeps the terminal, for its QR code and keyboard commands.
      raw: true,
      env: {
        EXPO_PUBLIC_API_URL: lanApiUrl,
        EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
        EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
