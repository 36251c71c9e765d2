// What app.json can't say: the check on the API's address, and room for years of records on Android.
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// Unless told otherwise, AsyncStorage holds 6 MB in all on Android.
const withRoomForYears = (config: ExpoConfig) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return gradle;
  });

export default function configure({ config, projectRoot }: { config: ExpoConfig; projectRoot: string }) {
  // `expo export` reads this file before it loads .env. A variable that is already set wins.
  process.loadEnvFile(`${projectRoot}/.env`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`A release needs an HTTPS address in EXPO_PUBLIC_API_URL, and "${apiUrl}" is not one.`);
  }
  return withRoomForYears(config);
}
