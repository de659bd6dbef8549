import { PhotoFailure } from '@/src/services/photoFailure';
import { RequestFailure } from '@/src/services/requestFailure';
import { StoreFailure } from '@/src/services/store/storeFailure';

import { common } from './wording/common';
import { uploads } from './wording/uploads';

/** Says what happened and what to do. A screen words the refusals that it expects, and leaves the rest to this. */
export function describeFailure(error: unknown): string {
  const { failure } = common;
  if (error instanceof PhotoFailure) return failure[error.reason];
  if (error instanceof StoreFailure) return error.kind === 'disk_full' ? uploads.diskFull : uploads.notSaved;
  if (!(error instanceof RequestFailure)) return failure.unknown;
  switch (error.reply?.code) {
    case 'not_found':
      return failure.notFound;
    case 'bad_image':
      return failure.badImage;
    case 'too_large':
      return failure.tooLarge;
    case 'too_many_requests':
      return failure.tooMany(error.reply.retryAfterSeconds ?? 60);
    default:
      return error.kind === 'refused' ? failure.refused(error.message) : failure[error.kind];
  }
}
