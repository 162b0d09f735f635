import { aRequest } from '../../support/company-records.ts';

export async function createOwnedIds({ given }, { employee }) {
  const request = await given.feed('fixedLineRequests', aRequest(employee.line.companyId));
  return { requestId: request.id };
}
