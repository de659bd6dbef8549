import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SETUP_START } from '@/src/components/account/setup';
import { MainTabs } from '@/src/components/navigation/MainTabs';
import { UnderWayBar } from '@/src/components/orders/UnderWayBar';
import { useNurse } from '@/src/hooks/useNurse';

export default function TabbedArea(): ReactElement {
  if (useNurse().data?.name === '') return <Redirect href={SETUP_START} />;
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
