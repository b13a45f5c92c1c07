import { useState, type ReactElement } from 'react';
import { useFileImport } from '../../../navigation/useFileImport';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { FormSection } from '../../../ui/Section';
import { StepHeading } from '../StepHeading';
import { GuideSteps } from './GuideSteps';
import { LastImportCard } from './LastImportCard';
import { SOURCE_GUIDES } from './sourceGuides';
import { SourcePicker } from './SourcePicker';

export function ImportGuideScreen(): ReactElement {
  const pickFile = useFileImport();
  const [guide, setGuide] = useState(SOURCE_GUIDES[0]);
  return (
    <Screen>
      <NavigationBar title="Import" />
      <ScrollContent>
        <StepHeading
          title="Bring your history"
          message="Where have you kept it until now? The file is read right here on your iPhone."
        />
        <SourcePicker value={guide} onChange={setGuide} />
        <FormSection title="How to get your file" footer={`${guide.summary} Photos stay behind.`}>
          <GuideSteps steps={guide.steps} />
        </FormSection>
        <LastImportCard />
      </ScrollContent>
      <BottomBar>
        <Button label="Choose file" onPress={() => pickFile('ImportFile')} />
      </BottomBar>
    </Screen>
  );
}
