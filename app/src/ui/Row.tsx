import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors, useTextScale, useWidthForText, radius, space, type Mood } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  mood?: Mood;
  /** An amount or a status. */
  trailing?: ReactNode;
  /** Adds a chevron, and makes the whole row a button. */
  onPress?: () => void;
  /** Its detail is showing beside the list. */
  isOpen?: boolean;
}

/** A row of a section or a list. */
export function Row({ title, subtitle, icon, mood, trailing, onPress, isOpen }: Props) {
  const colors = useColors();
  // With less room than this for the words, what trails them moves beneath.
  const flexBasis = 100 * useTextScale();
  const hasRoomForIcon = useWidthForText() >= (trailing ? 340 : 200);
  const content = (
    <>
      {icon && hasRoomForIcon && <IconDisc icon={icon} mood={mood} />}
      <Stack row wrap grow gap="sm">
        <View style={[styles.words, { flexBasis }]}>
          <Text variant="strong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Stack>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-current={isOpen}
      onPress={onPress}
      style={[styles.row, isOpen && { backgroundColor: colors.accentSoft }]}
    >
      {content}
      <Icon icon={ChevronRight} tone="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the hover reach past the text, which stays in line with the title.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.section,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
