import { useState, type ReactElement } from 'react';
import type { LabelKind } from '../../../domain/label';
import { LabelUsageIndex } from '../../../domain/LabelUsageIndex';
import { toggleItem } from '../../../domain/toggleItem';
import { useJournal } from '../../../store/hooks/useJournal';
import { useLabelDirectory } from '../../../store/hooks/useLabelDirectory';
import { ChipButton, ChipGroup } from '../../../ui/Chip';
import { FormSection } from '../../../ui/Section';

const COLLAPSED_CHIP_COUNT = 12;

interface LabelFilterProps {
  title: string;
  kind: LabelKind;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function LabelFilter({
  title,
  kind,
  selectedIds,
  onChange,
}: LabelFilterProps): ReactElement | null {
  const { records } = useJournal();
  const directory = useLabelDirectory(kind);
  const [isExpanded, setIsExpanded] = useState(false);
  if (directory.labels.length === 0) return null;

  const selectedLabels = directory.resolveIds(selectedIds);
  const usage = records.getIndex(LabelUsageIndex);
  const mostUsedLabels = [...directory.labels]
    .sort((first, second) => usage.countMoments(second) - usage.countMoments(first))
    .slice(0, COLLAPSED_CHIP_COUNT);
  const visibleLabels = directory.labels.filter(
    (label) => isExpanded || mostUsedLabels.includes(label) || selectedLabels.includes(label),
  );
  const hiddenCount = directory.labels.length - visibleLabels.length;
  return (
    <FormSection title={title}>
      <ChipGroup>
        {visibleLabels.map((label) => (
          <ChipButton
            key={label.id}
            label={label.label}
            isSelected={selectedLabels.includes(label)}
            onPress={() => onChange(toggleItem(selectedLabels, label).map(({ id }) => id))}
          />
        ))}
        {hiddenCount > 0 && (
          <ChipButton
            label={`${hiddenCount.toLocaleString()} more`}
            tone="subtle"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </FormSection>
  );
}
