import { lazyPart } from '../lazyPart';

export const LazyPicker = lazyPart(() => import('./Picker'));
