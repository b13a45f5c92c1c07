import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useSync } from '../../sync/useSync';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { FormSection } from '../../ui/Section';
import { useWriteErrorAlert } from '../../ui/writeErrors';
import { SyncStatusRow } from './SyncStatusRow';

const OFF_FOOTER = 'Keeps your journal and photos on all your devices, through your own iCloud.';
const ON_FOOTER = 'Turning sync off deletes nothing, here or in iCloud.';

export function SyncSection(): ReactElement {
  const sync = useSync(useWriteErrorAlert());
  const isEnabled = sync.status.kind !== 'off';
  return (
    <FormSection title="iCloud" footer={isEnabled ? ON_FOOTER : OFF_FOOTER}>
      <RowGroup>
        <SwitchRow icon={Cloud} title="iCloud sync" value={isEnabled} onChange={sync.setEnabled} />
        {isEnabled && <SyncStatusRow {...sync} />}
      </RowGroup>
    </FormSection>
  );
}
