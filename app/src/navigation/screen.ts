import type { MessageDescriptor } from '@lingui/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Role } from '@telecom/contract/route';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** Each feature's `screens.ts` adds its screens here, with their parameters. */
export interface StackParams {}
export interface TabParams {}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: NavigatorScreenParams<TabParams>;
    }
  }
}

type Params = StackParams & TabParams;

export interface ScreenProps<Name extends keyof Params> {
  route: { params: Params[Name] };
}

export type Audience = Role | 'newcomer' | 'signedOut' | 'otherFamily';

export type ScreenDefinition = {
  [Name in keyof Params]: {
    name: Name;
    /** Its URL on the web and in links: `lines/:lineId`. Other parameters go in the query. */
    path: string;
    audiences: readonly Audience[];
    component: ComponentType<ScreenProps<Name>>;
  } & (Name extends keyof TabParams ? { tab: Tab } : { tab?: undefined });
}[keyof Params];

interface Tab {
  label: MessageDescriptor;
  icon: LucideIcon;
}

export type TabDefinition = Extract<ScreenDefinition, { tab: Tab }>;
