import { aPromotion } from '../../support/company-records.ts';

export async function createOwnedIds({ given }, { employee }) {
  const promotion = await given.feed(
    'promotions',
    aPromotion({ companyId: employee.line.companyId }),
  );
  return { promotionId: promotion.id };
}
