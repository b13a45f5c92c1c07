import { computeTasteProfile, type TasteProfile } from '../../domain/taste/computeTasteProfile';
import { TasteStatistics } from '../../domain/taste/TasteStatistics';
import { getTagResolver } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';

export function getTasteProfile(records: RecordReader): TasteProfile {
  return computeTasteProfile(records.getIndex(TasteStatistics), getTagResolver(records));
}
