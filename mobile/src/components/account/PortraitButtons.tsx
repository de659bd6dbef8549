import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { replacePortrait } from '@/src/services/profile';
import { refetchAfresh } from '@/src/services/queryClient';

const SOURCES = [
  { source: 'camera', icon: 'camera', label: words.account.profile.takePhoto },
  { source: 'library', icon: 'image', label: words.account.profile.choosePhoto },
] as const;

export function PortraitButtons(): ReactElement {
  const upload = useMutation({ mutationFn: replacePortrait, onSuccess: () => refetchAfresh(['me']) });
  return (
    <>
      <Inline wrap gap="sm">
        {SOURCES.map(({ source, icon, label }) => (
          <Button
            key={source}
            fill
            variant="secondary"
            icon={icon}
            label={label}
            busy={upload.isPending && upload.variables === source}
            disabled={upload.isPending && upload.variables !== source}
            onPress={() => upload.mutate(source)}
          />
        ))}
      </Inline>
      {upload.isError && <Notice tone="danger" text={describeFailure(upload.error)} />}
    </>
  );
}
