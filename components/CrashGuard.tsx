import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '@/constants/theme';
import { Call112Button } from './emergency/Call112Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('errors.internal')}
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: onRetry,
          }}
        />
        <Call112Button />
      </Page>
    </SafeAreaView>
  );
}

/** Keeps a fault in one screen from taking SOS and the alarm down with it. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

/** For a navigator's `screenLayout`. */
export function guardScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}
