import { solve, type Model, type Options, type Solution } from 'yalps';

/** How a plan's slow parts are run. A server gives its own, so that other calls need not wait. */
export interface PlanRunner {
  forEach<T>(items: readonly T[], visit: (item: T) => void): void | Promise<void>;
  solve(model: Model, options: Options): Solution | Promise<Solution>;
}

export const RUN_AT_ONCE: PlanRunner = { forEach: (items, visit) => items.forEach(visit), solve };
