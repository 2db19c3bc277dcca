import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createFakeServices } from './fakes/services';

const services = createFakeServices();

registerRootComponent(() => <App services={services} />);
