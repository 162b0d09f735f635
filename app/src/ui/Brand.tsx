import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import mark from './mark.json';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

export const APP_NAME = 'Area Business';

export function Brand() {
  const colors = useColors();
  return (
    <Stack row gap="md">
      <View aria-hidden>
        <Svg width={36} height={36} viewBox="0 0 48 48">
          <Rect width={48} height={48} rx={11} fill={colors.accent} />
          <Path
            d={mark.path}
            stroke={colors.onAccent}
            strokeWidth={mark.strokeWidth}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1}>
        {APP_NAME}
      </Text>
    </Stack>
  );
}
