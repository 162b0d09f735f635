// The least that an operator supplies: a billing system with one company, and nothing else.
import { aCompany } from './records.ts';

const company = aCompany({ vatNumber: '01234567897' });
const unused = () => Promise.reject(new Error('This test operator only gives its feed.'));

export default {
  sms: { send: unused },
  payments: {
    createSession: unused,
    charge: unused,
    statusOf: unused,
    verifyCallback: unused,
    refund: unused,
  },
  backOffice: {
    submitOrder: unused,
    invoiceFiles: unused,
    changesSince: async (cursor) =>
      cursor ? [] : [{ cursor: '1', kind: 'companies', record: company }],
  },
};
