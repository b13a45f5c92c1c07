import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinParts } from './format/formatText';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface CountRowProps {
  title: string;
  subtitle?: string;
  count: number;
}

export function CountRow({ title, subtitle, count }: CountRowProps): ReactElement {
  const countText = count.toLocaleString();
  return (
    <View accessible accessibilityLabel={joinParts([`${title}: ${countText}`, subtitle], '. ')}>
      <ListRow title={title} subtitle={subtitle}>
        <Text variant="heading" color="accent">
          {countText}
        </Text>
      </ListRow>
    </View>
  );
}
