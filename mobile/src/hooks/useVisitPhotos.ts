import { LIMITS } from '@home-nursing/domain';
import { useCallback, useEffect, useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { describeFailure } from '@/src/i18n/failures';
import { care } from '@/src/i18n/wording/care';
import { addVisitPhoto, CareRefusal, pickVisitPhotos, recordCare, recoverVisitPhotos } from '@/src/services/care';
import type { VisitView } from '@/src/services/outbox/visitView';
import type { PhotoSource, PickedPhoto } from '@/src/services/photos';
import { buzz } from '@/src/utils/haptics';

export interface VisitPhotos {
  add: (source: PhotoSource) => void;
  remove: (photoId: string) => void;
  isSaving: boolean;
  error: string | null;
}

export function useVisitPhotos({ order: { id: orderId }, photos }: VisitView): VisitPhotos {
  const nurseId = useNurseId();
  const [batchesSaving, setBatchesSaving] = useState(0);
  const [error, setError] = useState<string | null>(null);

  const report = useCallback((failure: unknown) => {
    const isFull = failure instanceof CareRefusal && failure.code === 'too_many_photos';
    buzz('error');
    setError(isFull ? care.tooManyPhotos(LIMITS.photosPerVisit) : describeFailure(failure));
  }, []);

  const keep = useCallback(
    async (picked: PickedPhoto[]) => {
      setBatchesSaving((count) => count + 1);
      // One at a time, so that a bad file costs no other, and only one full-size picture is in memory.
      for (const photo of picked) await addVisitPhoto(nurseId, orderId, photo).catch(report);
      setBatchesSaving((count) => count - 1);
    },
    [nurseId, orderId, report],
  );

  useEffect(() => {
    recoverVisitPhotos(nurseId, orderId).then(keep, report);
  }, [nurseId, orderId, keep, report]);

  return {
    add: (source) => {
      setError(null);
      pickVisitPhotos(nurseId, orderId, source, LIMITS.photosPerVisit - photos.length).then(keep, report);
    },
    remove: (attachmentId) => {
      setError(null);
      recordCare(nurseId, orderId, { type: 'photo_removal', attachmentId }).catch(report);
    },
    isSaving: batchesSaving > 0,
    error,
  };
}
