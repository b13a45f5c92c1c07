import type { Moment } from './moment';

/**
 * In-memory data derived from the active moments. The store reports an edit as
 * `removeMoment(previous)` followed by `addMoment(next)`; `previous` is the object added earlier.
 */
export interface MomentIndex {
  addMoment(moment: Moment): void;
  removeMoment(moment: Moment): void;
}

/** The constructor receives every active moment, in no particular order. */
export type MomentIndexClass<T extends MomentIndex> = new (moments: readonly Moment[]) => T;
