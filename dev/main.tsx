import { createRoot } from 'react-dom/client';
import { startApp } from '../src/features/lifecycle/thunks';
import { createStore } from '../src/store/createStore';
import { SAMPLE_RECORDINGS } from './sample-library/sampleRecordings';
import { seedLibrary } from './sample-library/seedLibrary';
import { getScenario } from './scenarios';
import { createPreviewServices } from './services/createPreviewServices';
import { simulateFontScale } from './simulateFontScale';

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario') ?? 'sample';
const scenario = getScenario(scenarioName);

// Components read the type sizes as they load, so App is imported afterwards.
simulateFontScale(Number(parameters.get('fontScale') ?? 1));
const { App } = await import('../App');

const services = await createPreviewServices(scenarioName);
await seedLibrary(services, (await scenario.createRecordings?.()) ?? SAMPLE_RECORDINGS);
scenario.overrideServices?.(services);

const store = createStore(services);
void store.dispatch(startApp());
createRoot(document.getElementById('root')!).render(<App store={store} initialMetrics={null} />);
