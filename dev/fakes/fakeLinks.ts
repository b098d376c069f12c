import type { LinkService } from '@/services/systemServices';

import { createEmitter } from './emitter';

export interface FakeLinks extends LinkService {
  openedUrls: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
  initialUrl: string | null;
  /** `openUrl` rejects for a URL that matches, as when no app can open it. */
  unsupportedUrlPattern: RegExp | null;
  /** Opens a deep link in the running app. Returns false when the app is not listening. */
  emitUrl(url: string): boolean;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    initialUrl: null,
    unsupportedUrlPattern: null,
    emitUrl: incomingUrls.emit,
    async openUrl(url) {
      if (links.unsupportedUrlPattern?.test(url)) throw new Error(`No app can open ${url}`);
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
    shareText: async (text) => void links.sharedTexts.push(text),
    getInitialUrl: async () => links.initialUrl,
    onUrl: incomingUrls.subscribe,
  };
  return links;
}
