import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Brand } from '../../ui/Brand';
import { BackButton, ScreenFrame } from '../../ui/Screen';
import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET, useIsWide } from '../../ui/theme';

interface Props {
  title: string;
  intro?: string;
  /** On a phone, only the very first screen has room for the welcome. */
  welcomes?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before Home. */
export function EntryScreen({ title, intro, welcomes, children }: Props) {
  const isWide = useIsWide();
  return (
    <ScreenFrame title={title}>
      <Stack row grow align="stretch">
        {isWide && <Welcome />}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.centred]}
        >
          {welcomes && !isWide ? (
            <Welcome />
          ) : (
            <Stack row gap="xs" style={styles.top}>
              <BackButton />
              {!isWide && <Brand />}
            </Stack>
          )}
          <Stack gap="xs">
            <Text variant="title" level={1}>
              {title}
            </Text>
            {intro !== undefined && <Text tone="muted">{intro}</Text>}
          </Stack>
          <Stack gap="lg">{children}</Stack>
        </ScrollView>
      </Stack>
    </ScreenFrame>
  );
}

function Welcome() {
  const { t } = useLingui();
  const isWide = useIsWide();
  return (
    <DeepPanel style={isWide ? styles.side : styles.banner}>
      <Brand />
      <Stack gap="sm">
        <Text
          variant={isWide ? 'display' : 'title'}
        >{t`Your business lines, without the wait.`}</Text>
        <Text tone="muted">{t`Free to use, and it never counts against your data.`}</Text>
      </Stack>
    </DeepPanel>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  top: { minHeight: TOUCH_TARGET },
  centred: { justifyContent: 'center' },
  banner: { gap: space.xxl },
  side: { width: '40%', margin: space.lg, padding: space.huge, justifyContent: 'space-between' },
});
