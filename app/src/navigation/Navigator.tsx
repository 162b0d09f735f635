import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getPathFromState,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { useSession } from '../api/session';
import { fontFamilies } from '../device/fonts';
import { APP_NAME } from '../ui/Brand';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Stack } from '../ui/Stack';
import { useColors, useIsWide, useTheme } from '../ui/theme';
import { FocusScope } from './FocusScope';
import { linkingFor, returnAfterSignIn, takeOpeningState } from './linking';
import { NotFoundScreen } from './NotFoundScreen';
import type { Audience, ScreenDefinition, TabDefinition } from './screen';
import { Sidebar, TabBar } from './TabMenu';

const RootStack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

interface Props {
  audience: Audience;
  screens: ScreenDefinition[];
  /** Drawn above every screen. */
  children: ReactNode;
}

/** Tabs at the bottom of one stack: any screen opens any other, and Back returns to it. */
export function Navigator({ audience, screens, children: overlay }: Props) {
  const ownScreens = screens.filter(({ audiences }) => audiences.includes(audience));
  const tabs = ownScreens.filter((screen) => screen.tab !== undefined);
  const stack = ownScreens.filter((screen) => screen.tab === undefined);
  const linking = linkingFor(ownScreens, screens);
  const [initialState] = useState(() => takeOpeningState(linking, ownScreens));
  const hasSidebar = useIsWide() && tabs.length > 0;

  const container = useNavigationContainerRef<ParamListBase>();
  useEffect(() =>
    useSession.subscribe(({ ending }, { session }) => {
      const state = session && ending === 'expired' && container.getRootState();
      if (state) returnAfterSignIn(session.user.id, getPathFromState(state, linking.config));
    }),
  );

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      initialState={initialState}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
      }}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        layout={({ children, state }) => (
          <Stack row grow align="stretch">
            {hasSidebar && <Sidebar tabs={tabs} activeName={activeTabName(state)} />}
            <Stack grow>{children}</Stack>
          </Stack>
        )}
      >
        {tabs.length > 0 && (
          <RootStack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</RootStack.Screen>
        )}
        {stack.map(({ name, path, component }) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            layout={(screen) => guardScreen(screen, subjectOf(path, screen.route.params))}
          />
        ))}
        <RootStack.Screen name="NotFound" component={NotFoundScreen} />
      </RootStack.Navigator>
      {overlay}
    </NavigationContainer>
  );
}

function TabNavigator({ tabs }: { tabs: TabDefinition[] }) {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={({ state }) =>
        !isWide && <TabBar tabs={tabs} activeName={state.routes[state.index]?.name} />
      }
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

function guardScreen({ children }: { children: ReactNode }, subject?: string) {
  return (
    <FocusScope key={subject}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </FocusScope>
  );
}

/** A link to another line reuses the open screen, which must not keep a sheet meant for the first. */
function subjectOf(path: string, params: object = {}): string {
  const segments = path.split('/');
  return String(Object.entries(params).filter(([name]) => segments.includes(`:${name}`)));
}

function activeTabName({ routes }: NavigationState) {
  const tabs = routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name;
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const regular = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
  const bold = { ...regular, fontFamily: fontFamilies.semibold };
  return {
    dark: useTheme() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
}
