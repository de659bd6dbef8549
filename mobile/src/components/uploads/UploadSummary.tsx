import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { uploads } from '@/src/i18n/wording/uploads';

import { summariseUploads } from './describeUpload';

/** One line on what waits, for one visit or for all. It draws nothing when the server has everything. */
export function UploadSummary({ orderId }: { orderId?: string }): ReactElement | null {
  const { visits } = useOpenVisits();
  const summary = summariseUploads(visits.filter(({ order }) => !orderId || order.id === orderId));
  if (!summary) return null;
  return (
    <Notice tone={summary.hasRefusal ? 'danger' : 'warning'} text={summary.line}>
      <Button variant="plain" label={uploads.review} onPress={() => router.push('/uploads')} />
    </Notice>
  );
}
