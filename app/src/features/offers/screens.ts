import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Offer: { lineId: string };
  }
}

export const offerScreens: ScreenDefinition[] = [];
