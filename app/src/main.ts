import { registerRootComponent } from 'expo';

// After Expo, whose chunk loader it needs, and before the app, which starts up while it downloads.
import './i18n/catalogues';
import { App } from './App';

registerRootComponent(App);
