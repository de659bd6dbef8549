import { useMutation } from '@tanstack/react-query';

import { sendImage, sendText } from '@/src/services/chat/unsentMessages';
import { compressPhoto, pickPhotos, type PhotoSource } from '@/src/services/photos';
import { discardTemporary } from '@/src/services/temporaryFiles';

import { useDraft } from './useDraft';

export interface Composer {
  text: string;
  setText: (text: string) => void;
  send: () => void;
  sendPicture: (source: PhotoSource) => void;
  isPreparingPicture: boolean;
  failure: unknown;
}

export function useComposer(orderId: string): Composer {
  const draft = useDraft<string>(orderId, 'message');
  const text = draft.value ?? '';

  const words = useMutation({
    mutationFn: (typed: string) => sendText(orderId, typed.trim()),
    // The draft goes only after the message is queued, so that no kill in between can lose her words.
    // What she has typed since then stays.
    onSuccess: (_, typed) => draft.setValue(text.replace(typed, '') || null),
  });
  const picture = useMutation({
    mutationFn: async (source: PhotoSource) => {
      for (const photo of await pickPhotos(source)) {
        const uri = await compressPhoto(photo);
        await sendImage(orderId, uri).finally(() => discardTemporary(uri));
      }
    },
  });

  return {
    text,
    setText: (typed) => draft.setValue(typed || null),
    send: () => {
      picture.reset();
      if (!words.isPending) words.mutate(text);
    },
    sendPicture: picture.mutate,
    isPreparingPicture: picture.isPending,
    failure: picture.error ?? words.error ?? draft.failure,
  };
}
