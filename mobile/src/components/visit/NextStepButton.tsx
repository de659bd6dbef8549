import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/src/components/shared';
import { useHasSettled } from '@/src/hooks/useHasSettled';
import { useObserved } from '@/src/hooks/useObserved';
import { words } from '@/src/i18n/words';
import { savedStep } from '@/src/services/savedStep';
import { testIds } from '@/src/testing/testIds';

const DOUBLE_TAP_MS = 500;
const ignoreTap = (): void => undefined;

type NextStepButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'busy' | 'onPress'> & {
  /** Shown in place of the label while it is busy. */
  busyLabel?: string;
};

/** Confirms a saved step under her thumb, then offers the next. It sits out the rest of a double tap. */
export function NextStepButton({ label, busyLabel = label, ...button }: NextStepButtonProps): ReactElement {
  const isReady = useHasSettled(label, DOUBLE_TAP_MS);
  const saved = useObserved(savedStep);
  // Not disabled, which would take a screen reader's focus off it after every step.
  if (saved) return <Button large variant="done" icon="check" label={words.visit.saved[saved]} onPress={ignoreTap} />;
  const shown = button.busy && isReady ? busyLabel : label;
  return <Button {...button} large testID={testIds.nextStep} label={shown} disabled={!isReady} />;
}
