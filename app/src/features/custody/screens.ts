import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    LostOrStolen: { lineId: string };
    LineAccess: { lineId: string };
  }
}

export const custodyScreens: ScreenDefinition[] = [];
