import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Activity: { lineId?: string } | undefined;
  }
}

export const activityScreens: ScreenDefinition[] = [
  {
    name: 'Activity',
    path: 'activity',
    audiences: ['manager'],
    component: managerScreen('ActivityScreen'),
  },
];
