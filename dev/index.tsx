import { registerRootComponent } from 'expo';
import { App } from '../src/app/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { PhoneFrame } from './preview/PhoneFrame';
import { loadSystemFont } from './preview/systemFont';
import { seedSampleJournal } from './sample/seedSampleJournal';

async function startPreview(): Promise<void> {
  // `/?sample` and `/?sample=overflow` each have their own storage, apart from that of `/`.
  const sampleName = new URLSearchParams(location.search).get('sample');
  const services = await createPreviewServices(
    sampleName === null ? 'journal' : `sample-${sampleName}`,
  );
  if (sampleName !== null) await seedSampleJournal(services, sampleName);
  await loadSystemFont();

  // The console and the screenshot script set faults through this object.
  Object.assign(window, { services });
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
      <services.dialogs.DialogHost />
    </PhoneFrame>
  ));
}

void startPreview();
