import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="heading" accessibilityRole="header" style={layout.fill}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="callout" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Content under a serif heading. */
export function Section({
  children,
  ...heading
}: PropsWithChildren<SectionHeadingProps>): ReactElement {
  return (
    <View>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

interface FormSectionProps {
  title?: string;
  footer?: string;
}

/** Controls under a small label, with an optional explanation below them. */
export function FormSection({
  title,
  footer,
  children,
}: PropsWithChildren<FormSectionProps>): ReactElement {
  return (
    <View style={styles.formSection}>
      {title !== undefined && (
        <Text variant="calloutStrong" color="textSecondary" accessibilityRole="header">
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingTop: 4,
    paddingBottom: 8,
  },
  formSection: { gap: 8 },
});
