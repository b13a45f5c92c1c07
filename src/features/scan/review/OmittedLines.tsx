import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import type { ScanLine } from '../../../domain/scan/scan';
import { RowGroup } from '../../../ui/Card';
import { formatCount } from '../../../ui/format/formatText';
import { ButtonRow, ListRow } from '../../../ui/ListRow';
import { Touchable } from '../../../ui/Touchable';

interface OmittedLinesProps {
  lines: ScanLine[];
  onRestore: (lineId: string) => void;
}

export function OmittedLines({ lines, onRestore }: OmittedLinesProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (lines.length === 0) return null;
  return (
    <RowGroup>
      <ButtonRow
        title="Missing a drink?"
        subtitle={
          isExpanded ? 'Tap a line to add it' : `${formatCount(lines.length, 'line')} left out`
        }
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        lines.map(({ id, editedText }) => (
          <Touchable
            key={id}
            accessibilityLabel={`Add ${editedText}`}
            onPress={() => onRestore(id)}
          >
            <ListRow icon={CirclePlus} title={editedText} />
          </Touchable>
        ))}
    </RowGroup>
  );
}
