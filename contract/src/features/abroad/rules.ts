export const roamingServices = ['voice', 'sms', 'data', '5G'] as const;
export type RoamingService = (typeof roamingServices)[number];

type DataUsage = Record<'data' | 'roamingData', { used: number; total: number | null }>;

/**
 * The MB that a line can still use in an included zone, or null for unlimited. Data used abroad
 * counts toward both allowances, so the one with less left decides.
 */
export function dataLeftAbroad({ data, roamingData }: DataUsage): number | null {
  const left = [data, roamingData].flatMap(({ used, total }) =>
    total === null ? [] : Math.max(0, total - used),
  );
  return left.length > 0 ? Math.min(...left) : null;
}
