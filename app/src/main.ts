// oxlint-disable import/no-duplicates -- On the web, a named import runs its module only when used.
// In this order: with Expo's chunk loader in place, the catalogue downloads while the app starts up.
import 'expo';
import './i18n/catalogues';
import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
