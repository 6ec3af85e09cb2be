import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { space, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 } as const;

/** Children one under another. */
export function Stack({ gap = 'lg', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, grow && GROW, style]} />;
}

/** Children side by side, centred on each other. */
export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
