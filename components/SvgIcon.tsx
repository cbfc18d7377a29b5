import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from '@/constants/icons';

interface Props {
  name: string;
  size: number;
  color?: string;
}

const PATHS: Partial<Record<string, string>> = ICON_PATHS;

/** Draws every icon that Paper is asked for. */
export function SvgIcon({ name, size, color }: Props): ReactElement {
  const path = PATHS[name];
  if (!path) console.error(`No icon named "${name}". Run: npm run icons`);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path d={path} fill={color} />
    </Svg>
  );
}
