// The release entry: the app with the phone's real services.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from '@/components/shell/Root';
import { phoneServices } from '@/services/device/phoneServices';

// The splash would give way to a blank page while the fonts load. The root layout hides it.
void preventAutoHideAsync();

// app.config.ts refuses to build without an HTTPS address.
const services = phoneServices(String(process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''));

registerRootComponent(() => <Root services={services} />);
