import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { LANGUAGES } from '@/contract/vocabulary';
import { applyLanguage, LANGUAGE_KEY } from '@/locales/language';
import { useServices } from './ServicesContext';

const SCHEMES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

interface Preference<Choice> {
  choices: readonly Choice[];
  value: Choice;
  loaded: boolean;
  choose: (choice: Choice) => void;
}

interface Appearance {
  scheme: Preference<(typeof SCHEMES)[number]>;
  language: Preference<(typeof LANGUAGE_CHOICES)[number]>;
}

const Context = createContext<Appearance | null>(null);

/** Remembered on this device; the first choice is the default. */
function usePreference<Choice extends string>(
  key: string,
  choices: readonly Choice[]
): Preference<Choice> {
  const { storage } = useServices().device.tools;
  const [stored, setStored] = useState<string | null>();
  useEffect(() => {
    storage.getItem(key).then(setStored, () => setStored(null));
  }, [storage, key]);
  return {
    choices,
    value: choices.find(choice => choice === stored) ?? choices[0],
    loaded: stored !== undefined,
    choose(choice) {
      setStored(choice);
      void storage.setItem(key, choice);
    },
  };
}

export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scheme = usePreference('aidbell.scheme', SCHEMES);
  const language = usePreference(LANGUAGE_KEY, LANGUAGE_CHOICES);
  useEffect(() => {
    if (language.loaded) applyLanguage(language.value);
  }, [language.loaded, language.value]);
  return (
    <Context value={{ scheme, language }}>{scheme.loaded && children}</Context>
  );
}

export function useAppearance(): Appearance {
  const appearance = use(Context);
  if (!appearance) throw new Error('AppearanceProvider is missing.');
  return appearance;
}
