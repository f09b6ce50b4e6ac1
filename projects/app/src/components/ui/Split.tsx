import type { ReactNode } from 'react';
import { Children } from 'react';
import { useWidthClass } from '../../hooks/useWidthClass';
import { Column } from './layout';

/** Its children stand side by side on a landscape tablet, and one under the other elsewhere. */
export function Split({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWidthClass() === 'wide';
  return (
    <Column style={isWide && { flexDirection: 'row' }}>
      {Children.map(children, (child) => (
        <Column fill={isWide}>{child}</Column>
      ))}
    </Column>
  );
}
