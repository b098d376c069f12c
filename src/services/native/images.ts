import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { recognizeText as recognizeTextBlocks } from 'expo-mlkit-ocr';

import type { TextLine } from '@/domain/receipts/textLine';

// A limit on the area, unlike one on the longest side, keeps a long, narrow receipt legible.
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.7;

export async function downscaleImage(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  // A decoded photo holds tens of megabytes of native memory until it is released.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export async function recognizeText(imageUri: string): Promise<TextLine[]> {
  const { blocks } = await recognizeTextBlocks(imageUri);
  return blocks
    .flatMap((block) => block.lines)
    .map(({ text, boundingBox }) => ({
      text,
      // Android returns an empty object for a line without a position.
      box: Number.isFinite(boundingBox.x) ? boundingBox : null,
    }));
}
