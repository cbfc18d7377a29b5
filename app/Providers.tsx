import {
  useEffect,
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import { SvgIcon } from '@/components/SvgIcon';
import { DARK_THEME, LIGHT_THEME, useAppTheme } from '@/constants/theme';
import {
  AppearanceProvider,
  useAppearance,
} from '@/contexts/AppearanceContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const PAPER_SETTINGS = { icon: SvgIcon };

/** PaperProvider notices reduced motion only when the setting changes. */
function Motion({ children }: { children: ReactNode }): ReactElement {
  const base = useAppTheme();
  const scale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(
    () => ({ ...base, animation: { scale } }),
    [base, scale]
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

function Themed({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const chosen = useAppearance().scheme.value;
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  const language = useLanguage();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [language, dark]);

  return (
    <PaperProvider
      theme={dark ? DARK_THEME : LIGHT_THEME}
      settings={PAPER_SETTINGS}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Motion>{children}</Motion>
    </PaperProvider>
  );
}

export type ProvidersProps = ComponentProps<typeof ServicesProvider>;

export function Providers({
  services,
  children,
}: ProvidersProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <AppearanceProvider>
          <Themed>
            <SnackbarProvider>{children}</SnackbarProvider>
          </Themed>
        </AppearanceProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
