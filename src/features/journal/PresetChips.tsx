import stringifyCanonically from 'fast-json-stable-stringify';
import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { EMPTY_CRITERIA, type FilterCriteria, type FilterPreset } from '../../domain/filterPreset';
import { isActiveRecord } from '../../domain/syncedRecord';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/useServices';
import { useRecords } from '../../store/hooks/useRecords';
import { ChipButton, ChipStrip } from '../../ui/Chip';
import { formatCount } from '../../ui/format/formatText';
import { usePresetActions } from './usePresetActions';

const FAVORITES_CRITERIA: FilterCriteria = { ...EMPTY_CRITERIA, favoritesOnly: true };

/** A search typed on top of a preset that has no query of its own leaves the preset selected. */
function isApplied(saved: FilterCriteria, current: FilterCriteria): boolean {
  const query = saved.query === '' ? '' : current.query;
  return stringifyCanonically(saved) === stringifyCanonically({ ...current, query });
}

interface PresetChipProps {
  preset: FilterPreset;
  isSelected: boolean;
  onPress: () => void;
}

function PresetChip({ preset, isSelected, onPress }: PresetChipProps): ReactElement {
  const { dialogs } = useServices();
  const actions = usePresetActions(preset);
  return (
    <ChipButton
      label={preset.name}
      isSelected={isSelected}
      onPress={onPress}
      onLongPress={() => dialogs.showActionSheet({ title: preset.name, actions })}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
      }
    />
  );
}

interface PresetChipsProps {
  criteria: FilterCriteria;
  activeFilterCount: number;
  onChange: (criteria: FilterCriteria) => void;
}

export function PresetChips({
  criteria,
  activeFilterCount,
  onChange,
}: PresetChipsProps): ReactElement {
  const { dialogs } = useServices();
  const navigation = useRootNavigation();
  const presets = useRecords('presets').filter(isActiveRecord);
  const isFavoritesApplied = isApplied(FAVORITES_CRITERIA, criteria);
  const isAnyApplied =
    isFavoritesApplied || presets.some((preset) => isApplied(preset.criteria, criteria));

  function toggleCriteria(saved: FilterCriteria): void {
    onChange(isApplied(saved, criteria) ? EMPTY_CRITERIA : saved);
  }

  function showMenu(): void {
    dialogs.showActionSheet({
      title: 'Presets',
      message:
        'A preset is a saved filter. Touch and hold one in the Journal to rename or delete it.',
      actions: [
        ...presets.map(({ name, criteria: saved }) => ({
          label: name,
          onSelect: () => onChange(saved),
        })),
        { label: 'New preset…', onSelect: () => navigation.navigate('Filters', { criteria }) },
      ],
    });
  }

  return (
    <ChipStrip>
      <ChipButton
        label="All"
        isSelected={activeFilterCount === 0 && !isAnyApplied}
        onPress={() => onChange(EMPTY_CRITERIA)}
      />
      {activeFilterCount > 0 && !isAnyApplied && (
        <ChipButton
          label={formatCount(activeFilterCount, 'filter')}
          accessibilityLabel={`Clear ${formatCount(activeFilterCount, 'filter')}`}
          tone="accent"
          trailingIcon={X}
          onPress={() => onChange({ ...EMPTY_CRITERIA, query: criteria.query })}
        />
      )}
      {presets.map((preset) => (
        <PresetChip
          key={preset.id}
          preset={preset}
          isSelected={isApplied(preset.criteria, criteria)}
          onPress={() => toggleCriteria(preset.criteria)}
        />
      ))}
      <ChipButton
        label="Favorites"
        isSelected={isFavoritesApplied}
        onPress={() => toggleCriteria(FAVORITES_CRITERIA)}
      />
      <ChipButton label="Presets" icon={Bookmark} onPress={showMenu} />
    </ChipStrip>
  );
}
