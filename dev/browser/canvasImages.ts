import type { ImageSource } from '../fakes/imageSource';
import { getUriBase64 } from '../fakes/inMemoryFileStore';
import { measureReceiptHeight, RECEIPT_LAYOUT } from '../fakes/sampleReceipts';

export const SAMPLE_PHOTO: { uri: string } = require('../demo/photos/cracked-lens.jpg');

// Loaded at start, so that the camera also works while the browser is offline.
const photoImage = new Image();
photoImage.src = SAMPLE_PHOTO.uri;

function drawJpeg(
  width: number,
  height: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The browser has no 2D canvas context');
  drawContent(context);
  return getUriBase64(canvas.toDataURL('image/jpeg', 0.8));
}

export const canvasImages: ImageSource = {
  async createPhoto() {
    await photoImage.decode();
    return drawJpeg(photoImage.width, photoImage.height, (context) =>
      context.drawImage(photoImage, 0, 0),
    );
  },

  drawPage: async (lines) =>
    drawJpeg(RECEIPT_LAYOUT.width, measureReceiptHeight(lines), (context) => {
      context.fillStyle = '#FAF8F2';
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      context.fillStyle = '#26262B';
      context.font = `${RECEIPT_LAYOUT.fontSize}px monospace`;
      context.textBaseline = 'top';
      for (const { text, box } of lines) {
        if (box !== null) context.fillText(text, box.x, box.y);
      }
    }),
};
