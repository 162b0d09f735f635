import { useLingui } from '@lingui/react/macro';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Brand } from '../ui/Brand';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabDefinition, TabParams } from './screen';

interface MenuProps {
  tabs: TabDefinition[];
  /** The first tab, if left out. */
  activeName: string | undefined;
}

function useMenuItems({ tabs, activeName = tabs[0]?.name }: MenuProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return tabs.map(({ name, tab }) => {
    const isActive = name === activeName;
    const target = { screen: name } as NavigatorScreenParams<TabParams>;
    return {
      name,
      label: t(tab.label),
      icon: tab.icon,
      isActive,
      tone: isActive ? 'accent' : 'muted',
      link: {
        role: 'link',
        'aria-current': isActive && 'page',
        accessibilityState: { selected: isActive },
        onPress: () => navigation.navigate('Tabs', target, { pop: true }),
      },
    } as const;
  });
}

export function TabBar(props: MenuProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      role="navigation"
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      {useMenuItems(props).map(({ name, label, icon, isActive, tone, link }) => (
        <Touchable key={name} {...link} style={styles.tab}>
          <View style={[styles.tabIcon, isActive && { backgroundColor: colors.accentSoft }]}>
            <Icon icon={icon} tone={tone} />
          </View>
          <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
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
      {useMenuItems(props).map(({ name, label, icon, isActive, tone, link }) => (
        <Touchable
          key={name}
          {...link}
          style={[styles.entry, isActive && { backgroundColor: colors.accentSoft }]}
        >
          <Icon icon={icon} tone={tone} />
          <Text variant="strong" tone={tone}>
            {label}
          </Text>
        </Touchable>
      ))}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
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
