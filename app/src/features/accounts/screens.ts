import { msg } from '@lingui/core/macro';
import { roles } from '@telecom/contract/route';
import Settings from 'lucide-react-native/icons/settings';

import { accountScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';
import { FamilyPickerScreen } from './FamilyPickerScreen';
import type { CodeStepParams } from './use-code-step';

declare module '../../navigation/screen' {
  interface StackParams {
    FamilyPicker: undefined;
    SignIn: { role?: string } | undefined;
    CodeSignIn: (CodeStepParams & { after?: 'automatic' }) | undefined;
    SmsReset: CodeStepParams | undefined;
    MailReset: CodeStepParams | undefined;
    Register: CodeStepParams | undefined;
    AgentSignIn: { threadId?: string } | undefined;
    OtherFamily: undefined;
  }
  interface TabParams {
    Settings: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [
  { name: 'FamilyPicker', path: 'welcome', audiences: ['newcomer'], component: FamilyPickerScreen },
  {
    name: 'SignIn',
    path: 'sign-in',
    audiences: ['signedOut'],
    component: accountScreen('SignInScreen'),
  },
  {
    name: 'CodeSignIn',
    path: 'sign-in/code',
    audiences: ['signedOut'],
    component: accountScreen('CodeSignInScreen'),
  },
  {
    name: 'SmsReset',
    path: 'reset/employee',
    audiences: ['signedOut'],
    component: accountScreen('SmsResetScreen'),
  },
  {
    name: 'MailReset',
    path: 'reset/manager',
    audiences: ['signedOut'],
    component: accountScreen('MailResetScreen'),
  },
  {
    name: 'Register',
    path: 'register',
    audiences: ['signedOut'],
    component: accountScreen('RegisterScreen'),
  },
  {
    name: 'AgentSignIn',
    // The console's own addresses, so that signing in leads back to the same place.
    path: 'agent/:threadId?',
    audiences: ['newcomer', 'signedOut'],
    component: accountScreen('AgentSignInScreen'),
  },
  {
    name: 'OtherFamily',
    path: 'other-family',
    audiences: ['otherFamily'],
    component: accountScreen('OtherFamilyScreen'),
  },
  {
    name: 'Settings',
    path: 'settings',
    audiences: roles,
    tab: { label: msg`Settings`, icon: Settings },
    component: accountScreen('SettingsScreen'),
  },
];
