import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Stack } from './Stack';
import { radius, useColors } from './theme';

/** Blocks as tall as the sections that are on their way. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label={t`Loading`}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radius.section, backgroundColor: colors.mutedSoft }}
        />
      ))}
    </Stack>
  );
}
