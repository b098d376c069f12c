import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { createBrowserServices } from './browserServices';
import { loadRoboto } from './fonts';
import { PhoneFrame } from './PhoneFrame';

const MAX_PHONE_WIDTH = 500;
const MAX_CLICK_DISTANCE = 10;

// A sheet's input calls this on blur to find the next focused input; react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

/** A phone cancels a press when a swipe starts, but a browser ends a mouse drag with a click. */
function cancelClicksAfterSwipes(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

async function startApp(): Promise<void> {
  cancelClicksAfterSwipes();
  document.body.classList.add('phone');
  const [services] = await Promise.all([createBrowserServices(), loadRoboto()]);
  registerRootComponent(() => createElement(App, { services }));
}

if (window.innerWidth > MAX_PHONE_WIDTH && window.top === window) {
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
