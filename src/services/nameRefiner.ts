import type { Candidate } from '../domain/refinement/protocol';

export interface NameRefiner {
  /** Returns up to three catalog names for each of `lines`, best first. Rejects on any failure. */
  refine: (lines: string[]) => Promise<Candidate[][]>;
}
