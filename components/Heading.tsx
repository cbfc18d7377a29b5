import type { ReactElement } from 'react';
import { Title, type TitleProps } from './Title';

interface Props extends TitleProps {
  level?: 1 | 2 | 3;
}

export function Heading({
  level = 2,
  variant = 'titleMedium',
  ...rest
}: Props): ReactElement {
  return (
    <Title role="heading" aria-level={level} variant={variant} {...rest} />
  );
}
