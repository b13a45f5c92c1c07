import { toMomentForm, type MomentForm } from '../../domain/capture/momentForm';
import type { CaptureParams } from '../../navigation/routes';
import { getDeviceTime, type Clock } from '../../services/clock';
import { getLabelTexts } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';

/** Returns the form before any edit: the stored moment `momentId`, or a new one dated now. */
export function getInitialForm(
  records: RecordReader,
  clock: Clock,
  momentId: string,
  prefill: CaptureParams['prefill'],
): MomentForm {
  const moment = records.getActiveMoment(momentId);
  if (moment === undefined) return toMomentForm({ ...prefill, ...getDeviceTime(clock) });
  return toMomentForm({
    ...moment,
    tags: getLabelTexts(records, 'tags', moment.tagIds),
    people: getLabelTexts(records, 'people', moment.personIds),
  });
}
