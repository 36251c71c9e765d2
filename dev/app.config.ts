// The release's settings, plus the browser.
import { expo } from '../app.json';

const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

export default {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
  plugins: [['expo-router', { sitemap: false }]],
  web: { output: 'single' },
};
