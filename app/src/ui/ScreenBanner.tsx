import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRefresh } from '../api/use-refresh';
import { restartApp } from '../device/host';
import { useIsOnline } from '../device/network';
import { useHasNewRelease } from '../device/releases';
import { useFormatDate } from '../i18n/use-format-date';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { useScreenStamp } from './stamps';
import { Text } from './Text';
import { space, useColors, type Mood } from './theme';

/** The one strip above a screen, for whatever makes that screen out of date. */
export function ScreenBanner() {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { isRefreshing, refresh } = useRefresh();
  const isOnline = useIsOnline();
  const hasNewRelease = useHasNewRelease();
  const stamp = useScreenStamp();
  const moment = stamp && formatDate(stamp.updatedAt, 'moment');
  const age = moment && t`Updated at ${moment}`;

  if (!isOnline)
    return <Strip icon={WifiOff} mood="warning" title={t`You are offline`} age={age} />;
  if (stamp?.hasFailed) {
    return (
      <Strip icon={CloudOff} mood="warning" title={t`Could not refresh`} age={age}>
        <Button variant="quiet" label={t`Try again`} busy={isRefreshing} onPress={refresh} />
      </Strip>
    );
  }
  if (stamp) return <Strip icon={RefreshCw} mood="accent" title={t`Refreshing…`} age={age} />;
  if (!hasNewRelease) return null;
  return (
    <Strip icon={RefreshCw} mood="accent" title={t`A new version is ready`}>
      <Button variant="quiet" label={t`Reload`} onPress={restartApp} />
    </Strip>
  );
}

interface StripProps {
  icon: LucideIcon;
  mood: Mood;
  title: string;
  age?: string;
  children?: ReactNode;
}

function Strip({ icon, mood, title, age, children }: StripProps) {
  const backgroundColor = useColors()[`${mood}Soft`];
  return (
    <Stack row gap="sm" justify="center" style={[styles.strip, { backgroundColor }]}>
      <Icon icon={icon} tone={mood} size={18} />
      <Stack row wrap role="status" aria-live="polite" style={styles.words}>
        <Text variant="label" tone={mood}>
          {title}
        </Text>
        {age !== undefined && (
          <Text variant="caption" tone={mood}>
            {age}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md },
  words: { flexShrink: 1, columnGap: space.sm, paddingVertical: space.sm },
});
