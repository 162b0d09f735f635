// In this order: Expo installs the chunk loader, with which the catalogue starts to download.
import 'expo';
import './i18n/catalogues';
// oxlint-disable-next-line import/no-duplicates -- A named import runs its module only when used.
import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
