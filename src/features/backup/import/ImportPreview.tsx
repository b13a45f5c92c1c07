import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useCallback, useState, type ReactElement } from 'react';
import { countMissingPhotos, planImport, type ImportMode } from '../../../backup/importBackup';
import type { Manifest } from '../../../backup/manifest';
import { toTimestamp } from '../../../domain/syncedRecord';
import { getDeviceTime } from '../../../services/clock';
import { useServices } from '../../../services/useServices';
import { useToday } from '../../../services/useToday';
import { useJournal } from '../../../store/hooks/useJournal';
import { useJournalQuery } from '../../../store/hooks/useJournalQuery';
import { useRecords, useStoredValue } from '../../../store/hooks/useRecords';
import { ICLOUD_SYNC_ENABLED } from '../../../sync/syncValues';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { formatShortDateTime } from '../../../ui/format/formatDate';
import { formatCount } from '../../../ui/format/formatText';
import { LatestMoments } from '../../../ui/LatestMoments';
import { Notice } from '../../../ui/Notice';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SegmentedControl, type Segment } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { BackupCard } from '../BackupCard';
import { describeReplacement } from './describePlan';
import { PlanCounts } from './PlanCounts';

const SEGMENTS: Segment<ImportMode>[] = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace' },
];

const TEXTS = {
  restore: {
    explanation: 'Your journal is empty, so everything in this backup will be added.',
    action: 'Restore journal',
  },
  merge: {
    explanation: 'Adds the backup to your journal. Where the two differ, the latest change wins.',
    action: 'Merge into journal',
  },
  replace: {
    explanation: 'Takes your journal back to how it was when this backup was made.',
    action: 'Replace journal',
  },
};

interface ImportPreviewProps {
  manifest: Manifest;
  onImport: (mode: ImportMode) => void;
}

/** Offers Merge or Replace, with counts that follow the journal while a sync changes it. */
export function ImportPreview({ manifest, onImport }: ImportPreviewProps): ReactElement {
  const { clock, dialogs } = useServices();
  const journal = useJournal();
  const today = useToday();
  const isSyncEnabled = useStoredValue(ICLOUD_SYNC_ENABLED);
  // Deleted moments count: only Replace brings them back.
  const isJournalEmpty = useRecords('moments').length === 0;
  const [mode, setMode] = useState<ImportMode>('merge');
  const [missingPhotoCount] = useState(() => countMissingPhotos(journal, manifest));
  const plan = useJournalQuery(
    useCallback(
      () => planImport(journal, manifest, mode, toTimestamp(clock.getTimeMs())),
      [clock, journal, manifest, mode],
    ),
  );
  const creationTime = getDeviceTime(clock, Date.parse(manifest.createdAt));
  const texts = TEXTS[isJournalEmpty ? 'restore' : mode];

  async function confirmImport(): Promise<void> {
    const isConfirmed =
      plan.mode === 'merge' ||
      (await dialogs.requestConfirmation({
        title: 'Replace your journal?',
        message: describeReplacement(plan, isSyncEnabled),
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) onImport(plan.mode);
  }

  return (
    <>
      <ScrollContent>
        <BackupCard
          title={`Your backup\n${formatShortDateTime(creationTime, today)}`}
          contents={manifest}
        />
        {!isJournalEmpty && (
          <SegmentedControl
            accessibilityLabel="How to import"
            segments={SEGMENTS}
            value={mode}
            onChange={setMode}
          />
        )}
        <Text color="textSecondary">{texts.explanation}</Text>
        {!isJournalEmpty && <PlanCounts plan={plan} />}
        {missingPhotoCount > 0 && (
          <Notice
            icon={CloudDownload}
            title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} in this backup`}
            message="The backup was made while photos were still arriving. With iCloud sync on, any that are in iCloud will follow."
          />
        )}
        <LatestMoments title="Latest in this backup" moments={manifest.records.moments} />
      </ScrollContent>
      <BottomBar>
        <Button label={texts.action} onPress={() => void confirmImport()} />
      </BottomBar>
    </>
  );
}
