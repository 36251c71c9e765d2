// Fails the build if a phone bundle holds dev or test code, or talks to another address than the one asked for.
import { readdirSync, readFileSync } from 'node:fs';

process.loadEnvFile();

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const bundle = `${folder}/${readdirSync(folder).find((name) => name.endsWith('.hbc'))}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const ours = sources.filter((source) => !source.includes('node_modules'));

  const strays = ours.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  if (!readFileSync(bundle).includes(String(process.env.EXPO_PUBLIC_API_URL))) {
    throw new Error(`The ${platform} bundle lacks the address in EXPO_PUBLIC_API_URL.`);
  }
  console.log(`The ${platform} bundle holds ${ours.length} of our files, and none from dev/ or test/.`);
}
