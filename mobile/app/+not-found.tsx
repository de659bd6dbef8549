import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Placeholder, ScreenFrame } from '@/src/components/shared';
import { words } from '@/src/i18n/words';

export default function MissingPage(): ReactElement {
  return (
    <ScreenFrame title={words.common.appName}>
      <Placeholder icon="question" title={words.common.notFound}>
        <Button label={words.common.toOrders} onPress={() => router.replace('/')} />
      </Placeholder>
    </ScreenFrame>
  );
}
