export { AgentSignInScreen } from '../features/accounts/AgentSignInScreen';
export { CodeSignInScreen } from '../features/accounts/CodeSignInScreen';
export { MailResetScreen } from '../features/accounts/MailResetScreen';
export { OtherFamilyScreen } from '../features/accounts/OtherFamilyScreen';
export { RegisterScreen } from '../features/accounts/RegisterScreen';
export { SettingsScreen } from '../features/accounts/SettingsScreen';
export { SignInScreen } from '../features/accounts/SignInScreen';
export { SmsResetScreen } from '../features/accounts/SmsResetScreen';
