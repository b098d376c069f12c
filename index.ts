import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { readFirebaseSettings } from '@/config/firebaseSettings';
import { createFirebaseClients } from '@/repositories/firebaseClients';
import { createMediaStore } from '@/repositories/mediaStore';
import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/native/nativeServices';
import { createAuthPersistence } from '@/services/native/storage';
import { registerWidget } from '@/services/native/widget';

import { App } from './App';

const firebase = createFirebaseClients({
  ...readFirebaseSettings(),
  authPersistence: createAuthPersistence(),
});
const nativeServices = createNativeServices({ firebase });
const services: AppServices = {
  ...nativeServices,
  media: createMediaStore(firebase.functions, nativeServices.files),
};

registerWidget();
registerRootComponent(() => createElement(App, { services }));
