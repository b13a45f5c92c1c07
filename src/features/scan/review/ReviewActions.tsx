import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { hasText } from '../../../domain/scan/editScan';
import type { ScanLine } from '../../../domain/scan/scan';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import type { NameRefinement } from './useNameRefinement';

interface ReviewActionsProps {
  lines: ScanLine[];
  refinement: NameRefinement | undefined;
  onAddDrink: () => void;
  onMatch: () => void;
  onRetake: () => void;
}

export function ReviewActions({
  lines,
  refinement,
  onAddDrink,
  onMatch,
  onRetake,
}: ReviewActionsProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasDrinks = lines.some(hasText);
  return (
    <BottomBar>
      {!isKeyboardVisible && (
        <View style={layout.row}>
          <Button
            label="Add drink"
            variant="plain"
            size="small"
            icon={Plus}
            onPress={onAddDrink}
            style={layout.fill}
          />
          {refinement && hasDrinks && (
            <Button
              label="Refine names"
              variant="plain"
              size="small"
              icon={Sparkles}
              isBusy={refinement.isRefining}
              onPress={refinement.refineNames}
              style={layout.fill}
            />
          )}
        </View>
      )}
      {lines.length > 0 ? (
        <Button label="Match" isDisabled={!hasDrinks} onPress={onMatch} />
      ) : (
        <Button label="Retake photo" icon={Camera} onPress={onRetake} />
      )}
    </BottomBar>
  );
}
