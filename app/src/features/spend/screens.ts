import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Spend: undefined;
  }
}

export const spendScreens: ScreenDefinition[] = [];
