import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Usage: { lineId: string };
  }
}

export const usageScreens: ScreenDefinition[] = [];
