import { useLingui } from '@lingui/react/macro';
import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Brand } from '../ui/Brand';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, useColors } from '../ui/theme';
import { usePress } from '../ui/use-press';
import type { TabDefinition } from './screen';

interface MenuProps {
  tabs: TabDefinition[];
  /** The first tab, if left out. */
  activeName: string | undefined;
}

function useMenuItems({ tabs, activeName = tabs[0]?.name }: MenuProps) {
  const { t } = useLingui();
  return tabs.map(({ name, path, tab: { label, icon } }) => {
    const isActive = name === activeName;
    const tone = isActive ? 'accent' : 'muted';
    return { name, path, isActive, label: t(label), icon, tone } as const;
  });
}

interface LinkProps {
  name: string;
  path: string;
  isActive: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** On the web a real link, which Enter follows and which can open in a new tab. */
function TabLink({ name, path, isActive, style, children }: LinkProps) {
  const colors = useColors();
  // With `merge`, a tab keeps its filters while another is on show.
  const action = CommonActions.navigate('Tabs', { screen: name, merge: true }, { pop: true });
  const { onPress, ...link } = useLinkProps({ href: `/${path}`, action });
  return (
    <Pressable
      {...link}
      {...usePress(onPress)}
      aria-current={isActive && 'page'}
      accessibilityState={{ selected: isActive }}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        (pressed || hovered) && { backgroundColor: colors.hover },
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

export function TabBar(props: MenuProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      role="navigation"
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      {useMenuItems(props).map(({ label, icon, tone, ...link }) => (
        <TabLink key={link.name} {...link} style={styles.tab}>
          <View style={[styles.tabIcon, link.isActive && { backgroundColor: colors.accentSoft }]}>
            <Icon icon={icon} tone={tone} />
          </View>
          <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </TabLink>
      ))}
    </SafeAreaView>
  );
}

export function Sidebar(props: MenuProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={[styles.sidebar, { backgroundColor: colors.surface }]}
    >
      <View style={styles.brand}>
        <Brand />
      </View>
      {useMenuItems(props).map(({ label, icon, tone, ...link }) => (
        <TabLink
          key={link.name}
          {...link}
          style={[styles.entry, link.isActive && { backgroundColor: colors.accentSoft }]}
        >
          <Icon icon={icon} tone={tone} />
          <Text variant="strong" tone={tone}>
            {label}
          </Text>
        </TabLink>
      ))}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  // A long name takes the room that a short one leaves.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  tabIcon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  sidebar: { width: 248, gap: space.xs, padding: space.lg },
  brand: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.xl },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.pill,
  },
});
