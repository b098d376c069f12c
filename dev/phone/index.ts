import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import { createMediaStore } from '@/repositories/mediaStore';
import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/native/nativeServices';
import { createAuthPersistence } from '@/services/native/storage';
import { registerWidget } from '@/services/native/widget';

import { App } from '../../App';
import { createEmulatorClients } from '../emulators/emulatorClients';
import { DEV_EMULATORS } from '../emulators/emulatorSets';
import { createFakePushService } from '../fakes/fakePushService';
import { createSamplePush } from '../fakes/samplePush';
import { createScriptedPush } from './scriptedPush';

const firebase = createEmulatorClients({
  projectId: DEV_EMULATORS.projectId,
  ports: DEV_EMULATORS.ports,
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
  authPersistence: createAuthPersistence(),
});
const nativeServices = createNativeServices({ firebase });
const fakePush = createFakePushService(nativeServices.system.createId);
const services: AppServices = {
  ...nativeServices,
  push: createScriptedPush(nativeServices.push, fakePush),
  media: createMediaStore(firebase.functions, nativeServices.files),
};

registerDevMenuItems([
  { name: 'Receive a push', callback: () => fakePush.emitMessage(createSamplePush(firebase)) },
  { name: 'Tap a push', callback: () => fakePush.emitTap(createSamplePush(firebase)) },
]).catch(services.reportError);

registerWidget();
registerRootComponent(() => createElement(App, { services }));
