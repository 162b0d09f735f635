import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    TopUp: { lineId: string };
    TopUps: { lineId: string };
    CompanyTopUps: { lineId?: string } | undefined;
  }
}

export const topUpScreens: ScreenDefinition[] = [];
