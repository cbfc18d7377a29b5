import { lazyPart } from '../lazyPart';

export const LazyPicker = lazyPart(
  async () => (await import('./Picker')).default
);
