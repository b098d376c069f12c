import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createEmulatorAdmin, requestEmulator } from '../emulators/emulatorAdmin';
import { DEV_EMULATORS } from '../emulators/emulatorSets';
import { createReceiptPdf } from '../fakes/pdfFiles';
import { createDirectoryStorage } from '../functions/directoryStorage';
import { createDemoCompany, type DemoCompany } from './demoCompany';
import { DEMO_PASSWORD } from './people';
import { createReceiptLines } from './receipts';

const { projectId, ports, hubPort } = DEV_EMULATORS;

async function clearEmulators(): Promise<void> {
  const projectPath = `/emulator/v1/projects/${projectId}`;
  await requestEmulator('DELETE', ports.firestore, `${projectPath}/databases/(default)/documents`);
  await requestEmulator('DELETE', ports.auth, `${projectPath}/accounts`);
}

async function writeDocuments({ users, ...collections }: DemoCompany): Promise<void> {
  const admin = createEmulatorAdmin(DEV_EMULATORS);
  for (const name of Object.keys(collections) as (keyof typeof collections)[]) {
    await admin.writeDocuments(name, collections[name]);
  }
  await Promise.all(users.map((user) => admin.createAccount(user, DEMO_PASSWORD)));
}

async function writeMedia({ receipts, damageReports }: DemoCompany): Promise<void> {
  const storage = createDirectoryStorage(join(__dirname, '../functions/media'));
  for (const receipt of receipts) {
    const pdfBase64 = await createReceiptPdf(createReceiptLines(receipt));
    await storage.write(receipt.pdfPath, Buffer.from(pdfBase64, 'base64'));
  }
  for (const { id, photoPath } of damageReports) {
    if (photoPath === null) continue;
    await storage.write(photoPath, await readFile(join(__dirname, 'photos', `${id}.jpg`)));
  }
}

/** Replaces everything in the dev emulators with the demo company. */
export async function seedDemoCompany(): Promise<void> {
  const company = createDemoCompany(Date.now());
  // Each seeded shift would otherwise trigger a notification.
  await requestEmulator('PUT', hubPort, '/functions/disableBackgroundTriggers');
  try {
    await clearEmulators();
    await writeDocuments(company);
  } finally {
    await requestEmulator('PUT', hubPort, '/functions/enableBackgroundTriggers');
  }
  await writeMedia(company);
}
