import { Tabs } from 'expo-router/js-tabs';

import { withHostScreen } from '@/components/data/HostScreen';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenLayout={withHostScreen}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
