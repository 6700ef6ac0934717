import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Services} from '../services/types';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserKeepAwake} from './browserKeepAwake';
import {browserSpeech} from './browserSpeech';
import {createBrowserStorage} from './browserStorage';
import './preview.css';
import {pressWithSpace} from './pressWithSpace';
import {seedSampleFamily} from './sampleFamily';

// A phone has its fonts from the start. A browser would ask only after laying the page out without them.
document.fonts.forEach(font => font.load());

async function openStorage() {
  if (!new URLSearchParams(location.search).has('sample')) {
    return createBrowserStorage('playsprig');
  }
  const storage = createBrowserStorage('playsprig-sample');
  await seedSampleFamily(storage);
  return storage;
}

const services: Services = {
  storage: await openStorage(),
  speech: browserSpeech,
  keepAwake: browserKeepAwake,
  DatePicker: BrowserDatePicker,
  applyTheme(choice) {
    document.documentElement.style.colorScheme =
      choice === 'system' ? 'light dark' : choice;
  },
};

document.addEventListener('keydown', pressWithSpace, {capture: true});
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
