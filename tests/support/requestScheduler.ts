import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { runWithEmulatorLock } from './emulatorLock';

/** A transaction's commit, or a function call (`/<project>/<region>/<name>`), which can commit. */
const COMMIT_PATTERN = /^POST (\S*:commit|\/demo-)/;
const ADDED_TARGET_PATTERN = /%22targetId%22%3A(\d+)/g;
const SETTLED_TARGET_PATTERN = /"(?:CURRENT|REMOVE)",\s*"targetIds":\s*\[\s*(\d+)/g;
/** The emulator's answer to an attach never passes the proxy when the client has stopped reading. */
const ATTACH_TIMEOUT_MS = 5_000;

/** Applies `runWithEmulatorLock` to the HTTP traffic of one proxy. */
export interface RequestScheduler {
  /** Call it before `request` is written to `target`, which buffers it until the lock is free. */
  scheduleRequest(request: string, target: Socket): void;
  recordResponse(response: string): void;
  /** Call it when the client's listen channel has closed. */
  cancelAttaches(): void;
}

function parseTargetIds(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, targetId]) => targetId as string);
}

function waitForResponseOrClose(target: Socket): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      target.off('data', stopWaiting).off('close', stopWaiting);
      resolve();
    }
    target.on('data', stopWaiting).on('close', stopWaiting);
  });
}

function scheduleCommit(projectId: string, target: Socket): void {
  const response = waitForResponseOrClose(target);
  target.cork();
  void runWithEmulatorLock(projectId, 'commit', () => {
    target.uncork();
    return response;
  });
}

export function createRequestScheduler(projectId: string): RequestScheduler {
  const resolversByTargetId = new Map<string, () => void>();

  function settleTarget(targetId: string): void {
    resolversByTargetId.get(targetId)?.();
    resolversByTargetId.delete(targetId);
  }

  function waitForTarget(targetId: string): Promise<void> {
    // A retransmitted request replaces the original one.
    settleTarget(targetId);
    return new Promise((resolve) => resolversByTargetId.set(targetId, resolve));
  }

  function scheduleAttach(targetIds: string[], target: Socket): void {
    const firstSnapshots = Promise.all(targetIds.map(waitForTarget));
    target.cork();
    void runWithEmulatorLock(projectId, 'attach', () => {
      target.uncork();
      return Promise.race([firstSnapshots, delay(ATTACH_TIMEOUT_MS, null, { ref: false })]);
    });
  }

  return {
    scheduleRequest(request, target) {
      const targetIds = parseTargetIds(request, ADDED_TARGET_PATTERN);
      if (targetIds.length > 0) scheduleAttach(targetIds, target);
      else if (COMMIT_PATTERN.test(request)) scheduleCommit(projectId, target);
    },
    recordResponse: (response) =>
      parseTargetIds(response, SETTLED_TARGET_PATTERN).forEach(settleTarget),
    cancelAttaches: () => [...resolversByTargetId.keys()].forEach(settleTarget),
  };
}
