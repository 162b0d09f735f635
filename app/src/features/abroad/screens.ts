import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Abroad: { lineId?: string } | undefined;
  }
}

export const abroadScreens: ScreenDefinition[] = [];
