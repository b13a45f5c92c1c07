import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import type { ImportFile } from '../../../import-export/parseImportFile';
import type { ImportPlan } from '../../../import-export/planImport';
import { useFileImport } from '../../../navigation/useFileImport';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { CountRow } from '../../../ui/CountRow';
import { formatCount } from '../../../ui/format/formatText';
import { LatestMoments } from '../../../ui/LatestMoments';
import { Notice } from '../../../ui/Notice';
import { ScrollContent } from '../../../ui/ScrollContent';
import { FormSection } from '../../../ui/Section';
import { StepHeading } from '../StepHeading';
import { describeSkippedRows } from './describeSkippedRows';
import { describeWarnings } from './describeWarnings';
import { PlanCard } from './PlanCard';

interface PlanPreviewProps {
  file: ImportFile;
  plan: ImportPlan;
  onImport: () => void;
}

/** Shows what will be imported and what will not; `children` are the controls that change it. */
export function PlanPreview({
  file,
  plan,
  onImport,
  children,
}: PropsWithChildren<PlanPreviewProps>): ReactElement {
  const pickFile = useFileImport();
  const moments = useMemo(() => plan.entries.map(({ moment }) => moment), [plan]);
  return (
    <>
      <ScrollContent>
        {moments.length > 0 ? (
          <PlanCard formatId={file.format.id} moments={moments} />
        ) : (
          <StepHeading title="Nothing new to import" message="Your journal stays as it is." />
        )}
        {describeWarnings(file, plan).map((warning) => (
          <Notice key={warning.title} {...warning} />
        ))}
        <LatestMoments title="Latest in this file" moments={moments} />
        {plan.skippedRows.length > 0 && (
          <FormSection title="Skipped">
            <RowGroup>
              {describeSkippedRows(plan.skippedRows).map((group) => (
                <CountRow key={group.title} {...group} />
              ))}
            </RowGroup>
          </FormSection>
        )}
        {children}
      </ScrollContent>
      <BottomBar>
        {moments.length > 0 ? (
          <Button label={`Import ${formatCount(moments.length, 'moment')}`} onPress={onImport} />
        ) : (
          <Button label="Choose another file" onPress={() => pickFile('ImportFile')} />
        )}
      </BottomBar>
    </>
  );
}
