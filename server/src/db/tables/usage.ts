export interface UsageTables {
  charges: { id: string; lineId: string; date: string; description: string; amountCents: number };
}
