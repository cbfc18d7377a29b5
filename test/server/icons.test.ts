import { readFileSync } from 'node:fs';
import { ICON_MODULE, renderIconModule } from '@/dev/iconModule';

test('the app ships the icons that it uses (if not: npm run icons)', () => {
  expect(readFileSync(ICON_MODULE, 'utf8')).toBe(renderIconModule());
});
