import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkBar } from '@/src/components/orders/LinkBar';
import { uploads } from '@/src/i18n/wording/uploads';

import { useUploadSummary } from './useUploadSummary';

/** Above the tabs, so that she sees from each that the server still lacks something of hers. */
export function UploadBar(): ReactElement | null {
  const summary = useUploadSummary();
  if (!summary) return null;
  return (
    <LinkBar
      icon={summary.hasRefusal ? 'exclamation-circle' : 'cloud-upload'}
      tone={summary.hasRefusal ? 'danger' : 'warning'}
      text={summary.line}
      purpose={uploads.review}
      onPress={() => router.navigate('/uploads')}
    />
  );
}
