import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface TabParams {
    Invoices: { status?: 'unpaid' } | undefined;
  }
}

export const invoiceScreens: ScreenDefinition[] = [];
