import type { Unsubscribe } from '@/src/utils/observable';

/** Until it is undone, the browser's Back calls `onBack` instead, and closing or reloading the page asks first. */
export function holdBrowserExits(onBack: () => void): Unsubscribe {
  const holding = new AbortController();
  const { signal } = holding;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers lack this interface, and there Back just leaves.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => holding.abort();
}
