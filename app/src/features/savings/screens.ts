import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Savings: undefined;
  }
}

export const savingScreens: ScreenDefinition[] = [];
