import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useToast } from '../../../ui/Toast';

/** The row of "Add drink" and "Refine names" in the bottom bar. */
const SECONDARY_ROW_HEIGHT = 48;

/** Returns a function that shows a toast above Review's bottom bar, unless Review has been left. */
export function useReviewToast(): (message: string) => void {
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  return (message) => {
    if (navigation.isFocused()) showToast({ message, extraBottomOffset: SECONDARY_ROW_HEIGHT });
  };
}
