import './i18n/catalogues';
import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
