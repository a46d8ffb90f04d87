import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BrandHeader } from '../../components/BrandHeader';
import { TabBar, TABS } from '../../components/TabBar';
import { colors } from '../../lib/theme';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ header: () => <BrandHeader />, sceneStyle: { backgroundColor: colors.page } }}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
