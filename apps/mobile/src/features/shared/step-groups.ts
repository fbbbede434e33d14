import type {
  CalculationStep,
  CaseResult,
  OrderResult,
  Plan,
  TreatmentCheck,
  Warning,
} from '@yttria/dosimetry';

export interface StepGroup {
  title: string | null;
  steps: readonly CalculationStep[];
}

export function listPlanGroups(plan: Plan): StepGroup[] {
  return [
    ...plan.territories.map(({ name, steps }) => ({ title: name, steps })),
    { title: 'Case', steps: plan.steps },
  ];
}

export function listOrderGroups(order: OrderResult): StepGroup[] {
  const orderGroup = { title: 'Order', steps: order.steps };
  if (order.product === 'glass') {
    return [
      ...order.deliveries.map(({ name, steps }) => ({ title: `Vials for ${name}`, steps })),
      orderGroup,
    ];
  }
  // A single draw is the total volume, which the order's own steps already show.
  const draws = order.deliveries.length > 1 ? order.deliveries : [];
  return [orderGroup, ...draws.map(({ name, steps }) => ({ title: `Draw for ${name}`, steps }))];
}

export function listCheckGroups(check: TreatmentCheck): StepGroup[] {
  return [
    ...check.items.map(({ name, steps }) => ({ title: `Reading for ${name}`, steps })),
    ...check.deliveries.map(({ name, steps }) => ({ title: `Delivered to ${name}`, steps })),
    { title: check.isComplete ? 'Delivered in total' : 'Measured so far', steps: check.steps },
  ];
}

export function getLimitGroup(warnings: readonly Warning[]): StepGroup {
  return { title: 'Lung limits', steps: warnings.flatMap((warning) => warning.steps) };
}

export function listCaseGroups({ plan, order, check, warnings }: CaseResult): StepGroup[] {
  return [
    ...listPlanGroups(plan),
    ...(order ? listOrderGroups(order) : []),
    ...(check ? listCheckGroups(check) : []),
    getLimitGroup(warnings),
  ];
}
