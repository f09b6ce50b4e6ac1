import type { Size } from '@efb/shared/domain/map/projection';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useSize(): [size: Size | undefined, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      // A hidden screen measures zero.
      if (width > 0)
        setSize((before) =>
          before?.width === width && before.height === height ? before : { width, height },
        );
    },
    [],
  );
  return [size, onLayout];
}
