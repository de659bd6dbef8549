import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SETUP_START } from '@/src/components/account/setup';
import { MainTabs } from '@/src/components/navigation/MainTabs';
import { UnderWayBar } from '@/src/components/orders/UnderWayBar';
import { UploadBar } from '@/src/components/uploads/UploadBar';
import { useNurse } from '@/src/hooks/useNurse';

/** Under a visit's screen they would be redrawn at each of its steps, for nobody to see. */
function WorkBars(): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <>
      <UploadBar />
      <UnderWayBar />
    </>
  );
}

export default function TabbedArea(): ReactElement {
  if (useNurse().data?.name === '') return <Redirect href={SETUP_START} />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <WorkBars />
          <MainTabs {...props} />
        </>
      )}
    />
  );
}
