import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, Notice, Sheet } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useRecorder } from '@/src/hooks/useRecorder';
import { words } from '@/src/i18n/words';

import { WayOutSheet } from './WayOutSheet';

const { help, cannotFinish } = words.visit;

export function HelpAction({ orderId, callsOnly }: { orderId: string; callsOnly: boolean }): ReactElement {
  const [shown, setShown] = useState<'choices' | 'cannotFinish' | null>(null);
  const [undialled, setUndialled] = useState<string | null>(null);
  const { problem, attempt, record } = useRecorder(orderId);
  const close = (): void => setShown(null);

  function dial(number: string): void {
    setUndialled(null);
    attempt(() => record({ type: 'incident', kind: 'emergency_call', note: number }));
    // The call waits for nothing, not even its record.
    Linking.openURL(`tel:${number}`).catch(() => setUndialled(number));
  }

  return (
    <>
      <Button variant="danger" label={help.open} onPress={() => setShown('choices')} />
      {shown === 'choices' && (
        <Sheet title={help.open} onClose={close}>
          <AppText color="secondary">{help.explain}</AppText>
          {undialled && <Notice tone="danger" text={help.dialFailed(undialled)} />}
          {problem && <Notice tone="danger" text={problem} />}
          <Button large variant="danger" icon="ambulance" label={help.ambulance} onPress={() => dial('120')} />
          <Button large variant="danger" icon="shield" label={help.police} onPress={() => dial('110')} />
          {!callsOnly && (
            <Button large variant="secondary" label={cannotFinish.open} onPress={() => setShown('cannotFinish')} />
          )}
        </Sheet>
      )}
      {shown === 'cannotFinish' && <WayOutSheet way="cannotFinish" orderId={orderId} onClose={close} />}
    </>
  );
}
