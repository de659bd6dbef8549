import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/src/components/shared';
import { useHasSettled } from '@/src/hooks/useHasSettled';
import { testIds } from '@/src/testing/testIds';

const DOUBLE_TAP_MS = 500;

type NextStepButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'busy' | 'onPress'> & {
  /** Shown in place of the label while it is busy. */
  busyLabel?: string;
};

/** Each step's button appears under the thumb that took the last one, so it sits out the rest of a double tap. */
export function NextStepButton({ label, busyLabel = label, ...button }: NextStepButtonProps): ReactElement {
  const isReady = useHasSettled(label, DOUBLE_TAP_MS);
  const shown = button.busy && isReady ? busyLabel : label;
  return <Button {...button} large testID={testIds.nextStep} label={shown} disabled={!isReady} />;
}
