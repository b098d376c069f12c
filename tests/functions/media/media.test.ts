import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_MEDIA_BYTES } from '@/domain/media';

import { createDirectoryStorage } from '../../../dev/functions/directoryStorage';
import { createMediaFunctions } from '../../../functions/src/media/mediaFunctions';
import { getTokenClaims, setUpIsolatedDatabase } from '../../support/server/testDatabase';
import { expectErrorCode } from '../serverHarness';

// The handlers log the storage failures that these tests cause.
jest.mock('firebase-functions/logger');

const PDF = Buffer.from('%PDF-1.7 first receipt');
const OTHER_PDF = Buffer.from('%PDF-1.7 second receipt');
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);

const { context } = setUpIsolatedDatabase('demo-media');

let directory;
let storage;
let key;

function callFunction(name, uid, data) {
  const auth = { uid, token: getTokenClaims(uid) };
  return createMediaFunctions(context, storage)[name].run({ auth, data });
}

function uploadFile(content, uploadKey = key) {
  return callFunction('uploadMedia', 'crew', {
    key: uploadKey,
    base64: content.toString('base64'),
  });
}

function createPdf(byteCount) {
  return Buffer.concat([PDF], byteCount);
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'showday-media-'));
  storage = createDirectoryStorage(directory);
  key = `receipts/crew/${randomUUID()}.pdf`;
});

afterEach(() => rm(directory, { recursive: true }));

describe('uploadMedia', () => {
  it('stores the file and returns its URL', async () => {
    await expect(uploadFile(PDF)).resolves.toEqual({ url: storage.getUrl(key) });

    expect(await storage.read(key)).toEqual(PDF);
  });

  it('accepts a file of exactly 10 MB', async () => {
    await uploadFile(createPdf(MAX_MEDIA_BYTES));

    expect((await storage.read(key)).length).toBe(MAX_MEDIA_BYTES);
  });

  it('accepts a PDF that starts with a BOM and a blank line', async () => {
    await expect(uploadFile(Buffer.from('\uFEFF\r\n%PDF-1.4'))).resolves.toHaveProperty('url');
  });

  it.each([
    ['a file over 10 MB', () => createPdf(MAX_MEDIA_BYTES + 1)],
    ['an empty file', () => Buffer.alloc(0)],
    ['HTML', () => Buffer.from('<html>%PDF-1.7</html>')],
    ['a JPEG under a pdf key', () => JPEG],
  ])('rejects %s', async (_, createContent) => {
    await expectErrorCode(uploadFile(createContent()), 'invalid-argument');
  });

  it('rejects malformed base64', async () => {
    const data = { key, base64: `${PDF.toString('base64')}*` };

    await expectErrorCode(callFunction('uploadMedia', 'crew', data), 'invalid-argument');
  });

  it.each([
    ['a parent segment', 'receipts/crew/../colleague/1.pdf'],
    ['an unknown extension', 'receipts/crew/1.exe'],
    ['an unknown collection', 'shifts/crew/1.pdf'],
    ['over 255 characters', `receipts/crew/${'a'.repeat(255)}.pdf`],
  ])('rejects a key with %s', async (_, invalidKey) => {
    await expectErrorCode(uploadFile(PDF, invalidKey), 'invalid-argument');
  });

  it("rejects another user's key", async () => {
    await expectErrorCode(uploadFile(PDF, 'receipts/colleague/1.pdf'), 'permission-denied');
  });

  it('succeeds without a second write when an upload is repeated', async () => {
    await uploadFile(PDF);
    jest.spyOn(storage, 'write');

    await uploadFile(PDF);

    expect(storage.write).not.toHaveBeenCalled();
  });

  it.each([
    ['an upload', () => uploadFile(PDF)],
    ['another system', () => storage.write(key, PDF)],
  ])('does not overwrite a file that %s stored', async (_, storeFile) => {
    await storeFile();

    await expectErrorCode(uploadFile(OTHER_PDF), 'already-exists');

    expect(await storage.read(key)).toEqual(PDF);
  });

  it('rejects different content while the first upload is still being written', async () => {
    let secondError;
    jest.spyOn(storage, 'write').mockImplementationOnce(async () => {
      secondError = await uploadFile(OTHER_PDF).catch((error) => error);
    });

    await uploadFile(PDF);

    expect(secondError).toMatchObject({ code: 'already-exists' });
  });

  it('writes only one of two concurrent uploads with different content', async () => {
    jest.spyOn(storage, 'write');

    await Promise.allSettled([uploadFile(PDF), uploadFile(OTHER_PDF)]);

    expect(storage.write).toHaveBeenCalledTimes(1);
  });

  it.each(['read', 'write'])('fails with unavailable when storage.%s fails', async (method) => {
    jest.spyOn(storage, method).mockRejectedValue(new Error('Share offline'));

    await expectErrorCode(uploadFile(PDF), 'unavailable');
  });

  it('completes an interrupted write when the upload is retried', async () => {
    jest.spyOn(storage, 'write').mockRejectedValueOnce(new Error('Connection reset'));
    await expectErrorCode(uploadFile(PDF), 'unavailable');
    await storage.write(key, PDF.subarray(0, 8));

    await uploadFile(PDF);

    expect(await storage.read(key)).toEqual(PDF);
  });
});

describe('downloadMedia', () => {
  it.each([
    ['its owner', 'crew'],
    ['a planner', 'planner'],
  ])('returns a receipt to %s', async (_, uid) => {
    await uploadFile(PDF);

    await expect(callFunction('downloadMedia', uid, { key })).resolves.toEqual({
      base64: PDF.toString('base64'),
    });
  });

  it('denies a receipt to another crew member', async () => {
    await uploadFile(PDF);

    await expectErrorCode(callFunction('downloadMedia', 'colleague', { key }), 'permission-denied');
  });

  it('returns a damage photo to another crew member', async () => {
    const photoKey = `damageReports/crew/${randomUUID()}.jpg`;
    await uploadFile(JPEG, photoKey);

    await expect(callFunction('downloadMedia', 'colleague', { key: photoKey })).resolves.toEqual({
      base64: JPEG.toString('base64'),
    });
  });

  it('denies a damage photo to an inactive user', async () => {
    const data = { key: 'damageReports/crew/1.jpg' };

    await expectErrorCode(
      callFunction('downloadMedia', 'deactivatedPlanner', data),
      'permission-denied',
    );
  });

  it('fails with not-found for a missing file', async () => {
    await expectErrorCode(callFunction('downloadMedia', 'crew', { key }), 'not-found');
  });

  it('fails with unavailable when the storage fails', async () => {
    jest.spyOn(storage, 'read').mockRejectedValue(new Error('Share offline'));

    await expectErrorCode(callFunction('downloadMedia', 'crew', { key }), 'unavailable');
  });
});
