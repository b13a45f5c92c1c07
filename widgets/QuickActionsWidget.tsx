import { HStack, Image, Link, Spacer, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  unredacted,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { getLinkUrl } from '../src/domain/deepLinks';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../src/ui/colors';

interface QuickActionsProps {
  captureUrl: string;
  scanUrl: string;
  lightColors: Colors;
  darkColors: Colors;
}

interface QuickAction {
  title: string;
  caption: string;
  symbolName: ImageProps['systemName'];
  url: string;
  textColor: string;
  fillColor: string;
}

/**
 * The `widget` directive turns this function into source text, which the widget extension runs.
 * Only its parameters and the exports of `@expo/ui` are in scope there.
 */
function QuickActionsWidget(
  props: QuickActionsProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const colors = environment.colorScheme === 'dark' ? props.darkColors : props.lightColors;
  // A tinted Home Screen keeps only each color's opacity, so an opaque fill would hide its text.
  const isTinted =
    environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant';
  const tintedFillColor = '#FFFFFF26';

  function renderAction(action: QuickAction): ReactElement {
    const singleLine = [lineLimit(1), minimumScaleFactor(0.6)];
    return (
      <Link destination={action.url}>
        <VStack
          alignment="leading"
          spacing={2}
          modifiers={[
            foregroundStyle(action.textColor),
            frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
            padding({ all: 14 }),
            background(
              isTinted ? tintedFillColor : action.fillColor,
              shapes.containerRelativeShape(),
            ),
          ]}
        >
          <Image systemName={action.symbolName} size={30} modifiers={[accessibilityHidden()]} />
          <Spacer />
          <Text
            modifiers={[
              font({ textStyle: 'title3', weight: 'semibold', design: 'serif' }),
              ...singleLine,
            ]}
          >
            {action.title}
          </Text>
          <Text modifiers={[font({ textStyle: 'caption' }), ...singleLine]}>{action.caption}</Text>
        </VStack>
      </Link>
    );
  }

  return (
    <HStack
      spacing={8}
      modifiers={[
        padding({ all: 8 }),
        // iOS 16 ignores `containerBackground`.
        background(isTinted ? 'clear' : colors.background),
        containerBackground(colors.background, 'widget'),
        unredacted(),
      ]}
    >
      {renderAction({
        title: 'Log a drink',
        caption: 'Wine, beer or spirit',
        symbolName: 'wineglass',
        url: props.captureUrl,
        textColor: colors.onAccent,
        fillColor: colors.accent,
      })}
      {renderAction({
        title: 'Scan a menu',
        caption: 'See what to order',
        symbolName: 'text.viewfinder',
        url: props.scanUrl,
        textColor: colors.accent,
        fillColor: colors.accentSubtle,
      })}
    </HStack>
  );
}

export default createWidget('QuickActionsWidget', QuickActionsWidget, {
  captureUrl: getLinkUrl('capture'),
  scanUrl: getLinkUrl('scan'),
  lightColors: LIGHT_COLORS,
  darkColors: DARK_COLORS,
});
