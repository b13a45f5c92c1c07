import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { StatusPage } from './StatusPage';
import { useColors } from './theme';

/** A step whose progress is unknown. */
export function BusyPage(props: { title: string; message: string }): ReactElement {
  const colors = useColors();
  return (
    <StatusPage {...props}>
      <ActivityIndicator color={colors.accent} />
    </StatusPage>
  );
}
