import { execFileSync } from 'node:child_process';

/** Stands in for a release's settings, so that the checks need no account or key. */
export const CHECK_ENVIRONMENT = {
  APP_IDENTIFIER: 'com.example.check',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
};

/** Runs the Expo CLI offline and without the developer's .env file. Throws when it fails. */
export function runExpo(projectDirectory: string, args: string[]) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...CHECK_ENVIRONMENT, CI: '1', EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
