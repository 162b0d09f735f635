import { useId, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Stack } from '../Stack';
import { Text } from '../Text';
import { LARGEST_TEXT_SCALE, radius, space, useColors, useIsWide, useTypography } from '../theme';

export interface InputProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** An icon or an icon button, inside the box. */
  trailing?: ReactNode;
}

/** A labelled text box. In a form, use `TextField`. */
export function Input({ label, hint, error, trailing, ...props }: InputProps) {
  const colors = useColors();
  const noteId = useId();
  // Enter puts a phone's keyboard away. At a desk it would only lose the user's place.
  const isAtDesk = useIsWide() && Platform.OS === 'web';
  const { fontFamily, fontSize } = useTypography('body');
  const look = {
    fontFamily,
    fontSize,
    // Inline, or the page's own rule for the focus ring would win.
    outlineOffset: -1,
    color: colors.ink,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.outline,
    paddingRight: trailing ? space.huge : space.lg,
  };

  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Stack justify="center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? hint) && noteId}
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={isAtDesk ? false : undefined}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          {...props}
          style={[styles.input, look]}
        />
        <View style={styles.trailing}>{trailing}</View>
      </Stack>
      <FieldNote id={noteId} hint={hint} error={error} />
    </Stack>
  );
}

export function FieldNote({ id, hint, error }: { id?: string; hint?: string; error?: string }) {
  if (error)
    return (
      <Text id={id} role="alert" aria-live="polite" variant="label" tone="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text id={id} variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.section,
  },
  trailing: {
    position: 'absolute',
    right: 0,
    width: space.huge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
