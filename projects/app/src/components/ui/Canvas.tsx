import type { Size } from '@efb/shared/domain/map/projection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSize } from '../../hooks/useSize';

/** Takes the room that is left, and gives its size to a drawing that cannot push back on the layout. */
export function Canvas({
  minHeight,
  children,
}: {
  minHeight: number;
  children: (size: Size) => ReactNode;
}): ReactNode {
  const [size, onLayout] = useSize();
  // A fixed size spares the drawing every trial pass of the layout around it.
  return (
    <View onLayout={onLayout} style={{ flexGrow: 1, minHeight }}>
      {size && <View style={{ position: 'absolute', top: 0, left: 0, ...size }}>{children(size)}</View>}
    </View>
  );
}
