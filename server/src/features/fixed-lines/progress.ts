import { activationSteps, type RequestStep } from '@telecom/contract/features/fixed-lines/rules';

/** When a request first reached each step that billing has reported. */
export type Reached = Partial<Record<RequestStep, string>>;

/** A request's way, for its stepper. Billing may have skipped a step, or gone back to one. */
export function stepsOf(current: RequestStep, reached: Reached) {
  const furthest = activationSteps.findLastIndex((step) => step === 'received' || step in reached);
  const way: readonly RequestStep[] =
    current === 'cancelled'
      ? [...activationSteps.slice(0, furthest + 1), current]
      : activationSteps;

  return way.map((step, index) => {
    if (index > way.indexOf(current)) return { step, state: 'upcoming', reachedAt: null } as const;
    const state = step === current ? 'current' : 'done';
    return { step, state, reachedAt: reached[step] ?? null } as const;
  });
}
