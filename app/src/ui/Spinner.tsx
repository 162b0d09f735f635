import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator } from 'react-native';

import { useColors, type Tone } from './theme';

export function Spinner({ tone = 'accent', fill }: { tone?: Tone; fill?: boolean }) {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <ActivityIndicator aria-label={t`Loading`} color={colors[tone]} style={fill && { flex: 1 }} />
  );
}
