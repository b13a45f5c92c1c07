import type { ReactElement } from 'react';
import { showJournal } from '../../navigation/showJournal';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format/formatText';
import { StatusPage } from '../../ui/StatusPage';

interface ImportResultProps {
  momentCount: number;
  onUndo: () => void;
}

export function ImportResult({ momentCount, onUndo }: ImportResultProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <StatusPage
        title={`${formatCount(momentCount, 'moment')} imported`}
        message="Your history is in your journal, and already counts toward your taste profile."
      >
        <Button
          label="See your taste profile"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
        />
        {/* A sync can deliver the same moments first. Undo would then apply to an earlier import. */}
        {momentCount > 0 && <Button label="Undo import" variant="plain" onPress={onUndo} />}
      </StatusPage>
      <BottomBar>
        <Button label="Open journal" onPress={() => showJournal(navigation)} />
      </BottomBar>
    </>
  );
}
