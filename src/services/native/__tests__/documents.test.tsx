import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { recognizeText } from 'expo-mlkit-ocr';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '../documents';

const mockScanDocument = jest.fn();

jest.mock('../lazyModules', () => ({
  importDocumentScanner: async () => ({ default: { scanDocument: mockScanDocument } }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `content-of-${uri}` })),
}));

/** Returns the context and the images that it rendered. A saved image's URI names its width. */
function mockImage(width, height) {
  const images = [];
  let renderedWidth = width;
  const context = {
    release: jest.fn(),
    resize(size) {
      renderedWidth = size.width;
      return context;
    },
    async renderAsync() {
      const size = { width: renderedWidth, height: (height * renderedWidth) / width };
      const saveAsync = async ({ format }) => ({ uri: `${size.width}.${format}` });
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, images };
}

describe('scanPages', () => {
  test('returns the scanned pages', async () => {
    mockScanDocument.mockResolvedValue({ status: 'success', scannedImages: ['1.jpg', '2.jpg'] });

    expect(await documents.scanPages()).toEqual(['1.jpg', '2.jpg']);
  });

  test('returns null when the user cancels', async () => {
    mockScanDocument.mockResolvedValue({ status: 'cancel' });

    expect(await documents.scanPages()).toBeNull();
  });
});

describe.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['pickPdf', getDocumentAsync],
])('%s', (functionName, launchPicker) => {
  test('returns the URI of the selected file', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///selected' }] });

    expect(await documents[functionName]()).toBe('file:///selected');
  });

  test('returns null when the user cancels', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents[functionName]()).toBeNull();
  });
});

describe('downscaleImage', () => {
  test.each([
    [3000, 4000, 1500],
    [1000, 6000, 707],
    [800, 600, 800],
  ])('saves a %i x %i image as a JPEG of width %i', async (width, height, expectedWidth) => {
    mockImage(width, height);

    expect(await documents.downscaleImage('photo.heic')).toBe(`${expectedWidth}.jpeg`);
  });

  test('releases every native object', async () => {
    const { context, images } = mockImage(3000, 4000);

    await documents.downscaleImage('photo.jpg');

    expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});

describe('recognizeText', () => {
  test('returns the lines of all blocks with their boxes', async () => {
    const box = { x: 0, y: 2, width: 3, height: 4 };
    const blocks = ['Totaal', '12,10'].map((text) => ({ lines: [{ text, boundingBox: box }] }));
    jest.mocked(recognizeText).mockResolvedValue({ blocks });

    expect(await documents.recognizeText('1.jpg')).toEqual([
      { text: 'Totaal', box },
      { text: '12,10', box },
    ]);
  });

  test('maps an empty bounding box to null', async () => {
    jest
      .mocked(recognizeText)
      .mockResolvedValue({ blocks: [{ lines: [{ text: 'Totaal', boundingBox: {} }] }] });

    expect(await documents.recognizeText('1.jpg')).toEqual([{ text: 'Totaal', box: null }]);
  });
});

describe('PDF', () => {
  test('embeds the images in order as data URIs', async () => {
    await documents.createPdfFromImages(['1', '2']);

    expect(jest.mocked(printToFileAsync).mock.lastCall[0].html.match(/data:[^"]+/g)).toEqual([
      'data:image/jpeg;base64,content-of-1',
      'data:image/jpeg;base64,content-of-2',
    ]);
  });

  test.each([
    ['createPdfFromImages', ['1']],
    ['createPdfFromHtml', '<p>Hours</p>'],
  ])('%s prints on A4', async (functionName, input) => {
    expect(await documents[functionName](input)).toBe('file:///a.pdf');
    expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
    });
  });

  test('is shared with the type for both platforms', async () => {
    await documents.sharePdf('file:///a.pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('is passed to the native viewer', () => {
    render(<documents.PdfViewer uri="file:///a.pdf" onError={jest.fn()} />);

    expect(screen.root.props.params.source).toBe('file:///a.pdf');
  });

  test('reports an error of the native viewer', () => {
    const onError = jest.fn();
    render(<documents.PdfViewer uri="file:///a.pdf" onError={onError} />);

    fireEvent(screen.root, 'error', { nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
