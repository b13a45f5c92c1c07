import { useState } from 'react';
import { toMomentForm, toMomentInput } from '../../../domain/capture/momentForm';
import type { VerdictItem } from '../../../domain/scan/groupVerdicts';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { getDeviceTime } from '../../../services/clock';
import { useServices } from '../../../services/useServices';
import { discardMoment, saveMoment } from '../../../store/commands/moments';
import { useJournal } from '../../../store/hooks/useJournal';
import { useToast } from '../../../ui/Toast';
import { useWriteErrorAlert } from '../../../ui/writeErrors';

export interface LineLogging {
  /** The line is logged while the moment with this id is active. */
  momentIdsByLineId: Record<string, string>;
  openCapture: (item: VerdictItem) => void;
  logImmediately: (item: VerdictItem) => Promise<void>;
}

export function useLineLogging(): LineLogging {
  const { clock, haptics } = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorAlert();
  const [momentIdsByLineId, setMomentIdsByLineId] = useState<Record<string, string>>({});

  /** Reuses an id whose save has not committed, so that a double tap logs one moment. */
  function reserveMomentId(lineId: string): string {
    const reservedId = momentIdsByLineId[lineId];
    if (reservedId && !journal.records.getRecord('moments', reservedId)) return reservedId;
    const momentId = journal.createId();
    setMomentIdsByLineId({ ...momentIdsByLineId, [lineId]: momentId });
    return momentId;
  }

  function openCapture({ lineId, drink, price }: VerdictItem): void {
    navigation.navigate('Capture', {
      momentId: reserveMomentId(lineId),
      prefill: { ...drink, price },
    });
  }

  async function logImmediately({ lineId, drink, price }: VerdictItem): Promise<void> {
    const momentId = reserveMomentId(lineId);
    const form = toMomentForm({ ...drink, price, ...getDeviceTime(clock) });
    const undoLog = (): void => void discardMoment(journal, momentId).catch(showWriteError);
    try {
      await saveMoment(journal, momentId, toMomentInput(form));
      haptics.playFeedback('success');
      showToast({ message: `Logged ${drink.name}`, action: { label: 'Undo', onPress: undoLog } });
    } catch (error) {
      showWriteError(error);
    }
  }

  return { momentIdsByLineId, openCapture, logImmediately };
}
