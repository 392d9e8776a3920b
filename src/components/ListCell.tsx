import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends Pick<
  ViewProps,
  'children' | 'onLayout' | 'style'
> {
  readonly ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of every FlashList whose data can shrink. FlashList throws when
 * a late layout event names an index that it no longer has, so only the current handler is called.
 */
export function ListCell({
  children,
  onLayout,
  ref,
  style,
}: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => currentOnLayout.current?.(event)}
    >
      {children}
    </View>
  );
}
