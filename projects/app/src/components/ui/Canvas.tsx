import type { Size } from '@efb/shared/domain/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View onLayout={onLayout} style={{ flexGrow: 1, minHeight }}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
