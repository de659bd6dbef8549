import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MainTabs } from '@/src/components/navigation/MainTabs';
import { UnderWayBar } from '@/src/components/orders/UnderWayBar';

export default function TabbedArea(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <UnderWayBar />
          <MainTabs {...props} />
        </>
      )}
    />
  );
}
