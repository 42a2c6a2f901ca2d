import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createPhoneServices } from '@/lib/platform/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <AppRoot services={services} />);
