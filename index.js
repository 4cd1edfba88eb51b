import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createNativeServices } from '@/services/native-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

registerRootComponent(createApp({ apiUrl, ...createNativeServices() }));
