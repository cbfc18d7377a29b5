import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from './support/renderApp';

test.each([
  [true, 'none'],
  [false, 'default'],
])(
  'with reduced motion %s, the screen transition is "%s"',
  async (isEnabled, expected) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(isEnabled);

    await renderApp();

    const { stackAnimation } = screen.UNSAFE_getByType(ScreenStackItem).props;
    expect(stackAnimation).toBe(expected);
  }
);
