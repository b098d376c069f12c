import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { createBrowserServices } from './browserServices';
import { loadRoboto } from './fonts';
import { PhoneFrame } from './PhoneFrame';

const MAX_PHONE_WIDTH = 500;

// A sheet's input calls this on blur to find the next focused input; react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

async function startApp(): Promise<void> {
  document.body.classList.add('phone');
  const [services] = await Promise.all([createBrowserServices(), loadRoboto()]);
  registerRootComponent(() => createElement(App, { services }));
}

if (window.innerWidth > MAX_PHONE_WIDTH && window.top === window) {
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
