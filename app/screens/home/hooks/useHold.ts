import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing, type PressableProps } from 'react-native';
import { TIMING } from '@/contract/limits';
import { useDevice } from '@/hooks/useDevice';

const TICK_EVERY = TIMING.hold / 4;
/** No finger is this quick: it is a screen reader, a switch or a voice. */
const INSTANT_MS = 30;
const DRIFT = 400;

interface Hold {
  phase: 'idle' | 'holding' | 'releasedEarly';
  progress: Animated.Value;
  handlers: PressableProps;
}

/** Those who cannot hold activate the button once, which calls `onActivate`. */
export function useHold(onHeld: () => void, onActivate: () => void): Hold {
  const device = useDevice();
  const [phase, setPhase] = useState<Hold['phase']>('idle');
  const [progress] = useState(() => new Animated.Value(0));
  const press = useRef<{ at: number; byKey: boolean } | null>(null);

  const finish = useEffectEvent(() => {
    setPhase('idle');
    onHeld();
  });

  useEffect(() => {
    if (phase !== 'holding') return;
    device.haptic('tick');
    const ticks = setInterval(() => device.haptic('tick'), TICK_EVERY);
    const end = setTimeout(() => finish(), TIMING.hold);
    Animated.timing(progress, {
      toValue: 1,
      duration: TIMING.hold,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearInterval(ticks);
      clearTimeout(end);
      progress.setValue(0);
    };
  }, [phase, device, progress]);

  const handlers: PressableProps = {
    pressRetentionOffset: DRIFT,
    onPressIn({ nativeEvent }) {
      press.current = { at: Date.now(), byKey: 'key' in nativeEvent };
      setPhase('holding');
    },
    onPressOut: () =>
      setPhase(now => (now === 'holding' ? 'releasedEarly' : now)),
    onPress() {
      const { at, byKey } = press.current ?? { at: Date.now(), byKey: false };
      press.current = null;
      if (Date.now() - at >= (byKey ? TIMING.hold : INSTANT_MS)) return;
      setPhase('idle');
      onActivate();
    },
    // Without this, a phone's browser ends a long touch with its own menu.
    onLongPress: () => {},
    delayLongPress: 10 * TIMING.hold,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
  return { phase, progress, handlers };
}
