import type { MessageDescriptor } from '@lingui/core';
import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { Role } from '@telecom/contract/route';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** Each feature's `screens.ts` adds its screens here, with their parameters. */
export interface StackParams {
  NotFound: undefined;
}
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
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate' | 'goBack'> & {
    /** Changes the URL in place, so that a reload keeps a filter and Back does not undo it. */
    setParams: (changes: Partial<NonNullable<Params[Name]>>) => void;
  };
}

export type Audience = Role | 'newcomer' | 'signedOut' | 'otherFamily';

export type ScreenDefinition = {
  [Name in keyof Params]: {
    name: Name;
    /** Its URL on the web and in links: `lines/:lineId`. Other parameters go in the query. */
    path: string;
    audiences: readonly Audience[];
    /** The tab that Back leads to after a reload, if its URL does not begin with that tab's. */
    above?: keyof TabParams;
    component: ComponentType<ScreenProps<Name>>;
  } & (Name extends keyof TabParams ? { tab: Tab } : { tab?: undefined });
}[keyof Params];

interface Tab {
  label: MessageDescriptor;
  icon: LucideIcon;
}

export type TabDefinition = Extract<ScreenDefinition, { tab: Tab }>;
