import type { Release } from '../../store';
import type { Surroundings } from '../types';

function listen(
  target: EventTarget,
  types: string[],
  listener: () => void
): Release {
  types.forEach(type => target.addEventListener(type, listener));
  return () =>
    types.forEach(type => target.removeEventListener(type, listener));
}

export const browserSurroundings: Surroundings = {
  onNetwork(listener) {
    if (!navigator.onLine) listener(false);
    return listen(window, ['online', 'offline'], () =>
      listener(navigator.onLine)
    );
  },
  onForeground: listener =>
    listen(document, ['visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
};
