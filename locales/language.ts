import { LANGUAGES } from '@/contract/vocabulary';
import { deviceLanguage, i18n } from './i18n';

export const LANGUAGE_KEY = 'aidbell.language';

/** Anything but a known language means the device's own. */
export function applyLanguage(choice: string | null): void {
  const language =
    LANGUAGES.find(known => known === choice) ?? deviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Notifications need the chosen language even when no screen is mounted. */
export async function restoreLanguage(storage: {
  getItem(key: string): Promise<string | null>;
}): Promise<void> {
  applyLanguage(await storage.getItem(LANGUAGE_KEY).catch(() => null));
}
