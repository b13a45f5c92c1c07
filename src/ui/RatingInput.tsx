import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { MAX_RATING, RATING_STEP } from '../domain/moment';
import { useServices } from '../services/useServices';
import { describeRating } from './format/formatText';
import { RatingStars } from './RatingStars';
import { MIN_TOUCH_SIZE } from './theme';

/** Moves the boundary of a half star to the left, so that a tap on a star's center fills it. */
const WHOLE_STAR_BIAS = 0.1;

interface Gesture {
  rating: number;
  isDrag: boolean;
}

interface RatingInputProps {
  accessibilityLabel: string;
  /** 0 means unrated. */
  rating: number;
  onChange: (rating: number) => void;
  /** The width of one star's touch area. */
  pitch?: number;
}

function clampRating(rating: number): number {
  return Math.min(Math.max(rating, 0), MAX_RATING);
}

/** Takes a tap or a drag. Tapping the current rating, or dragging off the left edge, clears it. */
export function RatingInput({
  accessibilityLabel,
  rating,
  onChange,
  pitch = 48,
}: RatingInputProps): ReactElement {
  const { haptics } = useServices();
  // The rating changes on release, so a scroll that starts on the stars changes nothing.
  const [gesture, setGesture] = useState<Gesture>();

  function getTouchedRating({ nativeEvent }: GestureResponderEvent): number {
    const starCount = nativeEvent.locationX / pitch + WHOLE_STAR_BIAS;
    return clampRating(Math.ceil(starCount / RATING_STEP) * RATING_STEP);
  }

  function handleMove(event: GestureResponderEvent): void {
    const touchedRating = getTouchedRating(event);
    if (touchedRating === gesture?.rating) return;
    haptics.playFeedback('selection');
    setGesture({ rating: touchedRating, isDrag: gesture !== undefined });
  }

  function handleRelease(event: GestureResponderEvent): void {
    const touchedRating = getTouchedRating(event);
    setGesture(undefined);
    onChange(touchedRating === rating && !gesture?.isDrag ? 0 : touchedRating);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={describeRating(rating)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
        onChange(clampRating(rating + step));
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleMove}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => !gesture?.isDrag}
      onResponderTerminate={() => setGesture(undefined)}
      style={[styles.control, { width: pitch * MAX_RATING }]}
    >
      <View style={styles.stars}>
        <RatingStars rating={gesture?.rating ?? rating} size={pitch * 0.8} pitch={pitch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  /** Keeps `locationX` relative to the control. */
  stars: { pointerEvents: 'none' },
});
