import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './browser/services';

async function startPreview() {
  const urlParameters = new URLSearchParams(window.location.search);
  const services = await createPreviewServices(urlParameters);
  // Playwright and the browser console drive the remaining fakes through this global.
  window.previewServices = services;
  registerRootComponent(() => <App services={services} />);
}

startPreview();
