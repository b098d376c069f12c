import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const toastStore = createStore(() => []);
let lastToastId = 0;

function dismissToast(id?) {
  toastStore.setState((toasts) => toasts.filter((entry) => id && entry.id !== id), true);
}

export const toast = {
  custom(element, { id = ++lastToastId, duration = 4000, toasterId } = {}) {
    dismissToast(id);
    toastStore.setState((toasts) => [...toasts, { id, element, duration, toasterId }], true);
    return id;
  },
  dismiss: dismissToast,
};

function TimedToast({ id, element, duration }) {
  useEffect(() => {
    if (duration === Infinity) return;
    const timer = setTimeout(() => dismissToast(id), duration);
    return () => clearTimeout(timer);
  }, [id, duration]);
  return element;
}

/** Shows each toast for its duration, without animation. */
export function Toaster({ id }) {
  useEffect(() => () => dismissToast(), []);
  return useStore(toastStore)
    .filter((entry) => entry.toasterId === id)
    .map((entry) => <TimedToast key={entry.id} {...entry} />);
}
