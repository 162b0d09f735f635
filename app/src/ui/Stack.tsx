import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  /** Side by side, and centred on each other unless `align` says otherwise. */
  row?: boolean;
  wrap?: boolean;
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap, row, wrap, grow, align, justify, style, ...props }: Props) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
    alignItems: align ?? (row ? 'center' : undefined),
    justifyContent: justify,
  };
  return <View {...props} style={[layout, style]} />;
}
