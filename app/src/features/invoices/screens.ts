import { msg } from '@lingui/core/macro';
import type { InvoiceCategory, InvoiceStatus } from '@telecom/contract/features/invoices/rules';
import FileText from 'lucide-react-native/icons/file-text';

import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface TabParams {
    /** `unpaid` includes the overdue. `invoiceId` is the one that a wide window shows. */
    Invoices: { status?: InvoiceStatus; invoiceId?: string } | undefined;
  }
  interface StackParams {
    Invoice: { invoiceId: string; start?: 'send' };
    InvoiceRows: { invoiceId: string; category?: InvoiceCategory; q?: string };
  }
}

export const invoiceScreens: ScreenDefinition[] = [
  {
    name: 'Invoices',
    path: 'invoices',
    audiences: ['manager'],
    tab: { label: msg`Invoices`, icon: FileText },
    component: managerScreen('InvoicesScreen'),
  },
  {
    name: 'Invoice',
    path: 'invoices/:invoiceId',
    audiences: ['manager'],
    component: managerScreen('InvoiceScreen'),
  },
  {
    name: 'InvoiceRows',
    path: 'invoices/:invoiceId/rows',
    audiences: ['manager'],
    component: managerScreen('InvoiceRowsScreen'),
  },
];
