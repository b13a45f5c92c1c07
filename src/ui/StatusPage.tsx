import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { useAnnouncement } from './useAnnouncement';

interface StatusPageProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A step that replaces the screen's content, which VoiceOver would otherwise not mention. */
export function StatusPage(props: PropsWithChildren<StatusPageProps>): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollContent>
      <EmptyState {...props} />
    </ScrollContent>
  );
}
