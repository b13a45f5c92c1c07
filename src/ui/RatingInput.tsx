import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { MAX_RATING, RATING_STEP } from '../domain/moment';
import { useServices } from '../services/useServices';
import { describeRating } from './format/formatText';
import { RatingStars } from './RatingStars';
import { MIN_TOUCH_SIZE } from './theme';

/** Moves the boundary of a half star to the left, so that a tap on a star's center fills it. */
const WHOLE_STAR_BIAS = 0.1;

/** Below the 10 points after which iOS starts to move a scroll view or a sheet. */
const MAX_TAP_DISTANCE = 8;

interface Gesture {
  kind: 'tap' | 'drag' | 'scroll';
  startX: number;
  startY: number;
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

function classifyGesture(
  gesture: Gesture,
  { nativeEvent }: GestureResponderEvent,
): Gesture['kind'] {
  if (gesture.kind !== 'tap') return gesture.kind;
  const horizontalDistance = Math.abs(nativeEvent.pageX - gesture.startX);
  const verticalDistance = Math.abs(nativeEvent.pageY - gesture.startY);
  if (Math.max(horizontalDistance, verticalDistance) <= MAX_TAP_DISTANCE) return 'tap';
  return horizontalDistance > verticalDistance ? 'drag' : 'scroll';
}

/** Takes a tap or a drag. Tapping the current rating, or dragging off the left edge, clears it. */
export function RatingInput({
  accessibilityLabel,
  rating,
  onChange,
  pitch = 48,
}: RatingInputProps): ReactElement {
  const { haptics } = useServices();
  // iOS keeps sending a touch that scrolls, so the rating changes only after a tap or a drag ends.
  const gestureRef = useRef<Gesture>({ kind: 'tap', startX: 0, startY: 0 });
  const [previewRating, setPreviewRating] = useState<number>();

  function getTouchedRating({ nativeEvent }: GestureResponderEvent): number {
    const starCount = nativeEvent.locationX / pitch + WHOLE_STAR_BIAS;
    return clampRating(Math.ceil(starCount / RATING_STEP) * RATING_STEP);
  }

  function handleGrant(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent;
    gestureRef.current = { kind: 'tap', startX: pageX, startY: pageY };
    handleMove(event);
  }

  function handleMove(event: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    gesture.kind = classifyGesture(gesture, event);
    const touchedRating = getTouchedRating(event);
    if (gesture.kind === 'scroll') {
      setPreviewRating(undefined);
    } else if (touchedRating !== previewRating) {
      haptics.playFeedback('selection');
      setPreviewRating(touchedRating);
    }
  }

  function handleRelease(event: GestureResponderEvent): void {
    const { kind } = gestureRef.current;
    const touchedRating = getTouchedRating(event);
    setPreviewRating(undefined);
    if (kind === 'drag') onChange(touchedRating);
    if (kind === 'tap') onChange(touchedRating === rating ? 0 : touchedRating);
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
      // Without a handler, VoiceOver's double tap becomes a touch on the middle star.
      onAccessibilityTap={() => undefined}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => gestureRef.current.kind !== 'drag'}
      onResponderTerminate={() => setPreviewRating(undefined)}
      style={[styles.control, { width: pitch * MAX_RATING }]}
    >
      <View style={styles.stars}>
        <RatingStars rating={previewRating ?? rating} size={pitch * 0.8} pitch={pitch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  /** Keeps `locationX` relative to the control. */
  stars: { pointerEvents: 'none' },
});
