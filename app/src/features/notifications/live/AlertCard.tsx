import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alert } from '../../../device/alerts';
import { IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, TOUCH_TARGET, useColors, useIsWide } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const SHOWN_MS = 8000;
const HEADER_HEIGHT = TOUCH_TARGET + space.xxl;

interface Props {
  alert: Alert;
  onOpen: (data: Alert['data']) => void;
  onClose: () => void;
}

/** It leaves by itself, since the inbox keeps what it says. It never covers Back or the bell. */
export function AlertCard({ alert, onOpen, onClose }: Props) {
  const { t } = useLingui();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const place = useIsWide() ? styles.corner : [styles.across, { top: top + HEADER_HEIGHT }];
  const leave = useEffectEvent(onClose);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.body}`);
    const timer = setTimeout(() => leave(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  function open() {
    onClose();
    onOpen(alert.data);
  }

  return (
    <Stack
      row
      role="log"
      aria-label={t`New notification`}
      style={[styles.card, place, { backgroundColor: colors.surface, borderColor: colors.accent }]}
    >
      <Touchable role="link" onPress={open} style={styles.words}>
        <Icon icon={Bell} tone="accent" />
        <Stack grow>
          <Text variant="strong">{alert.title}</Text>
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {alert.body}
          </Text>
        </Stack>
      </Touchable>
      <IconButton label={t`Dismiss`} icon={X} onPress={onClose} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: radius.section,
  },
  across: { left: space.sm, right: space.sm },
  corner: { right: space.xl, bottom: space.xl, width: 400 },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.section,
  },
});
