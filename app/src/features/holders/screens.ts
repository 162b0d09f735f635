import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    ImportHolders: undefined;
  }
}

export const holderScreens: ScreenDefinition[] = [
  {
    name: 'ImportHolders',
    path: 'holders/import',
    above: 'Lines',
    audiences: ['manager'],
    component: managerScreen('ImportScreen'),
  },
];
