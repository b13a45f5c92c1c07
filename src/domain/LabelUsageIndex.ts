import { getOrCreate } from './getOrCreate';
import type { Label } from './LabelDirectory';
import type { Moment } from './moment';
import type { MomentIndex } from './momentIndex';

/** Finds the moments that have each tag and each person. */
export class LabelUsageIndex implements MomentIndex {
  private readonly momentIdsByRecordId = new Map<string, Set<string>>();

  constructor(moments: readonly Moment[]) {
    for (const moment of moments) this.addMoment(moment);
  }

  addMoment({ id, tagIds, personIds }: Moment): void {
    for (const recordId of tagIds.concat(personIds)) this.getMomentIds(recordId).add(id);
  }

  removeMoment({ id, tagIds, personIds }: Moment): void {
    for (const recordId of tagIds.concat(personIds)) this.getMomentIds(recordId).delete(id);
  }

  countMoments({ id, recordIds }: Label): number {
    if (recordIds.length === 1) return this.getMomentIds(id).size;
    return new Set(recordIds.flatMap((recordId) => [...this.getMomentIds(recordId)])).size;
  }

  private getMomentIds(recordId: string): Set<string> {
    return getOrCreate(this.momentIdsByRecordId, recordId, () => new Set());
  }
}
