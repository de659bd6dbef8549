import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { uploads } from '@/src/i18n/wording/uploads';

import { useUploadSummary } from './useUploadSummary';

/** One line on what waits for a visit. It draws nothing when the server has everything. */
export function UploadSummary({ orderId }: { orderId: string }): ReactElement | null {
  const summary = useUploadSummary(orderId);
  if (!summary) return null;
  return (
    <Notice tone={summary.hasRefusal ? 'danger' : 'warning'} text={summary.line}>
      <Button variant="plain" label={uploads.review} onPress={() => router.navigate('/uploads')} />
    </Notice>
  );
}
