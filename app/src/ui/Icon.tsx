import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radius, useColors, type Mood, type Tone } from './theme';

interface Props {
  /** Import each icon by its path, `lucide-react-native/icons/house`: the root brings them all. */
  icon: LucideIcon;
  size?: number;
}

/** Decoration: the words beside it carry the meaning. */
export function Icon({ icon: Glyph, size = 22, tone = 'ink' }: Props & { tone?: Tone }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} strokeWidth={1.75} />
    </View>
  );
}

export function IconDisc({ icon, size = 40, mood = 'accent' }: Props & { mood?: Mood }) {
  const colors = useColors();
  return (
    <View
      style={{
        padding: size / 4,
        borderRadius: radius.pill,
        backgroundColor: colors[`${mood}Soft`],
      }}
    >
      <Icon icon={icon} size={size / 2} tone={mood} />
    </View>
  );
}
