import fc from 'fast-check';

import type { ActionName } from './actions';

export interface Step {
  action: ActionName;
  phoneIndex: number;
  /** Selects among the documents or the variants that the action has. */
  choice: number;
  /** The time until the next step, which decides how far the requests in flight get. */
  delayMs: number;
}

export interface Sequence {
  index: number;
  steps: Step[];
}

interface SequenceOptions {
  seed: number;
  sequenceCount: number;
  /** The relative frequency of each action. */
  weights: Partial<Record<ActionName, number>>;
}

const MIN_STEP_COUNT = 10;
/** At most MAX_RECENT_MUTATION_COUNT, so that a document lists every change that it received. */
const MAX_STEP_COUNT = 20;

export function generateSequences({ seed, sequenceCount, weights }: SequenceOptions): Sequence[] {
  const step = fc.record({
    action: fc.oneof(
      ...Object.entries(weights).map(([action, weight]) => ({
        arbitrary: fc.constant(action as ActionName),
        weight,
      })),
    ),
    phoneIndex: fc.nat(1),
    choice: fc.nat(59),
    delayMs: fc.constantFrom(0, 0, 5, 30, 200),
  });
  const sequence = fc.array(step, { minLength: MIN_STEP_COUNT, maxLength: MAX_STEP_COUNT });
  return fc
    .sample(sequence, { seed, numRuns: sequenceCount, unbiased: true })
    .map((steps, index) => ({ index, steps }));
}

export function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
