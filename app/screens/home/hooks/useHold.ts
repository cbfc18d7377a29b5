import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing, type PressableProps } from 'react-native';
import { TIMING } from '@/contract/limits';
import { useDevice } from '@/hooks/useDevice';

const TICK_EVERY = TIMING.hold / 4;
/** No finger is this quick: it is a screen reader, a switch or a voice. */
const INSTANT_MS = 30;
const DRIFT = 400;
const HOLD_KEYS = ['Enter', ' '];

type KeyHandler = (event: {
  key: string;
  repeat: boolean;
  preventDefault(): void;
}) => void;

interface Hold {
  phase: 'idle' | 'holding' | 'releasedEarly';
  progress: Animated.Value;
  handlers: PressableProps;
  browserProps: object;
}

/** Those who cannot hold activate the button once, which calls `onActivate`. */
export function useHold(onHeld: () => void, onActivate: () => void): Hold {
  const device = useDevice();
  const [phase, setPhase] = useState<Hold['phase']>('idle');
  const [progress] = useState(() => new Animated.Value(0));
  const startedAt = useRef(0);
  const touched = useRef(false);

  const finish = useEffectEvent(() => {
    setPhase('idle');
    onHeld();
  });

  useEffect(() => {
    if (phase !== 'holding') return;
    device.haptic('tick');
    const ticks = setInterval(() => device.haptic('tick'), TICK_EVERY);
    const left = startedAt.current + TIMING.hold - performance.now();
    const end = setTimeout(() => finish(), left);
    Animated.timing(progress, {
      toValue: 1,
      duration: left,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearInterval(ticks);
      clearTimeout(end);
      progress.setValue(0);
    };
  }, [phase, device, progress]);

  function begin(): void {
    startedAt.current = performance.now();
    setPhase('holding');
  }

  function release(): void {
    setPhase(now => (now === 'holding' ? 'releasedEarly' : now));
  }

  function activate(): void {
    setPhase('idle');
    onActivate();
  }

  const handlers: PressableProps = {
    pressRetentionOffset: DRIFT,
    onPressIn({ nativeEvent }) {
      if ('key' in nativeEvent) return;
      touched.current = true;
      begin();
    },
    onPressOut: release,
    onBlur: release,
    onPress() {
      const instant = performance.now() - startedAt.current < INSTANT_MS;
      if (instant || !touched.current) activate();
      touched.current = false;
    },
    // Without this, a phone's browser ends a long touch with its own menu.
    onLongPress: () => {},
    delayLongPress: 10 * TIMING.hold,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
  };

  const onKeyDown: KeyHandler = event => {
    if (!HOLD_KEYS.includes(event.key)) return;
    // A held Enter would otherwise click over and over.
    event.preventDefault();
    if (!event.repeat) begin();
  };
  const onKeyUp: KeyHandler = ({ key }) => {
    if (HOLD_KEYS.includes(key) && phase === 'holding') activate();
  };

  return {
    phase,
    progress,
    handlers,
    browserProps: { delayPressIn: 0, onKeyDown, onKeyUp },
  };
}
