import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Thresholds: { lineId: string };
    Inbox: undefined;
  }
}

export const notificationScreens: ScreenDefinition[] = [];
