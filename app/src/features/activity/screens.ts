import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Activity: undefined;
  }
}

export const activityScreens: ScreenDefinition[] = [];
