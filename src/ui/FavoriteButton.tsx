import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useServices } from '../services/useServices';
import { IconButton } from './IconButton';

interface FavoriteButtonProps {
  isFavorite: boolean;
  onToggle: () => void;
}

export function FavoriteButton({ isFavorite, onToggle }: FavoriteButtonProps): ReactElement {
  const { haptics } = useServices();
  return (
    <IconButton
      icon={Heart}
      accessibilityLabel="Favorite"
      variant="secondary"
      isSelected={isFavorite}
      onPress={() => {
        haptics.playFeedback('selection');
        onToggle();
      }}
    />
  );
}
