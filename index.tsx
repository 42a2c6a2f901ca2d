import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createApiClient } from '@/lib/api/apiClient';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { createPhoneServices } from '@/lib/platform/phoneServices';
import { createSecureStorage } from '@/lib/platform/secureStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createPhoneServices(createApiClient(createHttpTransport(apiUrl), createSecureStorage()));

registerRootComponent(() => <AppRoot services={services} />);
