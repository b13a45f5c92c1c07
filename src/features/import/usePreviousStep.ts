import { usePreventRemove } from '@react-navigation/native';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/** The Back button and the swipe gesture. A deep link dispatches another type. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `showPreviousStep` is given, going back calls it and keeps the screen open. */
export function usePreviousStep(showPreviousStep: (() => void) | undefined): void {
  const navigation = useRootNavigation();
  usePreventRemove(showPreviousStep !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) showPreviousStep?.();
    else navigation.dispatch(action);
  });
}
