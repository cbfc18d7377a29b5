import {
  Fragment,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/**
 * Downloads a part of the app when it is first shown. `React.lazy` would throw
 * when offline, and take the alarm down with the rest; this offers a retry.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame: ComponentType<{ children: ReactNode }> = Fragment
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;

  return function LazyPart(props: Props): ReactElement {
    const { t } = useTranslation();
    const [Part, setPart] = useState(() => loaded);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (Part || failed) return;
      load().then(
        part => {
          loaded = part;
          setPart(() => part);
        },
        () => setFailed(true)
      );
    }, [Part, failed]);

    if (Part) return <Part {...props} />;
    const waiting = failed ? (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('common.loadFailed')}
        message={t('errors.unreachable')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => setFailed(false),
        }}
      />
    ) : (
      <Loading />
    );
    return <Frame>{waiting}</Frame>;
  };
}
