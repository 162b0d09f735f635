import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Chat: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [];
