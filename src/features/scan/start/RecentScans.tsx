import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { hasText } from '../../../domain/scan/editScan';
import { formatVerdictCounts, groupVerdicts } from '../../../domain/scan/groupVerdicts';
import type { Scan } from '../../../domain/scan/scan';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { getDeviceTime } from '../../../services/clock';
import { useServices } from '../../../services/useServices';
import { useToday } from '../../../services/useToday';
import { sortNewestFirst } from '../../../store/commands/scans';
import { useRecords } from '../../../store/hooks/useRecords';
import { RowGroup } from '../../../ui/Card';
import { formatShortDateTime } from '../../../ui/format/formatDate';
import { formatCount } from '../../../ui/format/formatText';
import { ButtonRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

function summarizeScan(scan: Scan): string {
  if (scan.state === 'matched') return formatVerdictCounts(groupVerdicts(scan));
  const drinkCount = scan.lines.filter(hasText).length;
  return drinkCount === 0 ? 'No drinks' : `${formatCount(drinkCount, 'drink')} · Not matched yet`;
}

export function RecentScans(): ReactElement | null {
  const { clock } = useServices();
  const navigation = useRootNavigation();
  const today = useToday();
  const scans = sortNewestFirst(useRecords('scans'));
  if (scans.length === 0) return null;

  function openScan({ id, state }: Scan): void {
    navigation.navigate(state === 'matched' ? 'ScanResults' : 'ScanReview', { scanId: id });
  }

  return (
    <Section title="Recent scans">
      <RowGroup>
        {scans.map((scan) => (
          <ButtonRow
            key={scan.id}
            icon={ScanText}
            title={formatShortDateTime(getDeviceTime(clock, Date.parse(scan.createdAt)), today)}
            subtitle={summarizeScan(scan)}
            onPress={() => openScan(scan)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
