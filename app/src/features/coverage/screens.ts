import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Coverage: undefined;
  }
}

export const coverageScreens: ScreenDefinition[] = [];
