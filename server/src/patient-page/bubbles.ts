import type { ErrorCode, Message, UnsentMessage } from '@home-nursing/domain';

import { element } from './dom';
import { downloadImage } from './link';
import { say, sayTime, type Word } from './wording';

const REFUSAL_WORDS: Partial<Record<ErrorCode, Word>> = {
  out_of_order: 'tooLate',
  bad_image: 'badImage',
  too_large: 'tooLarge',
  too_many_photos: 'chatFull',
};

const imageUrls = new Map<string, Promise<string>>();

export function rememberImage(id: string, image: Blob): void {
  imageUrls.set(id, Promise.resolve(URL.createObjectURL(image)));
}

function picture(id: string): HTMLElement {
  const image = element('img', '');
  const link = element('a', '', image);
  link.target = '_blank';

  function load(): void {
    image.alt = say('picture');
    const url = imageUrls.get(id) ?? downloadImage(id).then((blob) => URL.createObjectURL(blob));
    imageUrls.set(id, url);
    url.then(
      (loaded) => (link.href = image.src = loaded),
      () => {
        imageUrls.delete(id);
        image.alt = say('pictureFailed');
        image.addEventListener('click', load, { once: true });
      },
    );
  }

  load();
  return link;
}

function content(text: string | null, imageId: string | null): HTMLElement[] {
  return [...(imageId ? [picture(imageId)] : []), ...(text ? [element('p', '', text)] : [])];
}

export function sentBubble({ sender, text, attachmentId, sentAt }: Message): HTMLElement {
  const own = sender === 'patient';
  const caption = element('small', '', `${say(own ? 'you' : 'nurse')} · ${sayTime(sentAt)}`);
  return element('div', own ? 'message own' : 'message', ...content(text, attachmentId), caption);
}

export function unsentBubble(
  { id, text, image, refusal }: UnsentMessage<Blob>,
  actions: Record<'retry' | 'discard', (id: string) => void>,
): HTMLElement {
  if (!refusal) {
    return element('div', 'message own', ...content(text, image && id), element('small', '', say('sending')));
  }
  const choices = refusal === 'out_of_order' ? [] : (['retry', 'discard'] as const);
  const buttons = choices.map((action) => {
    const button = element('button', 'quiet', say(action));
    button.addEventListener('click', () => actions[action](id));
    return button;
  });
  const word = refusal === 'too_large' && !image ? 'chatFull' : REFUSAL_WORDS[refusal];
  const reason = element('small', '', say(word ?? 'notSent'));
  return element(
    'div',
    'message own refused',
    ...content(text ?? say('addPicture'), null),
    reason,
    element('div', 'buttons', ...buttons),
  );
}
