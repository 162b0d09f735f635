import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Sim: { lineId: string };
  }
}

export const simScreens: ScreenDefinition[] = [];
