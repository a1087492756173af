import type { ItineraryStep } from '../../api/generated';

/** The step for shopping and dining minutes that are not assigned to an outlet. */
export const UNASSIGNED_STEP_ID = 'shopping-dining';
export const MAX_STEP_COUNT = 30;
export const MAX_STEP_MINUTES = 720;
export const MAX_BUFFER_MINUTES = 60;

type StepIdentity = Pick<ItineraryStep, 'id' | 'type'>;

export function isShoppingDiningStep(step: StepIdentity): boolean {
  return step.type === 'shop' || step.type === 'dine';
}

export function isOutletStep(step: StepIdentity): boolean {
  return isShoppingDiningStep(step) && step.id !== UNASSIGNED_STEP_ID;
}

export function sumMinutes(steps: readonly { minutes: number }[]): number {
  return steps.reduce((total, step) => total + step.minutes, 0);
}

export function sortSteps(steps: readonly ItineraryStep[]): ItineraryStep[] {
  return [...steps].sort((first, second) => first.order - second.order);
}

export function findStepByType<Step extends StepIdentity>(
  steps: readonly Step[],
  type: ItineraryStep['type'],
): Step | undefined {
  return steps.find(step => step.type === type);
}
