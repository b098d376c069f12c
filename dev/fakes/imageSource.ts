import type { TextLine } from '@/domain/receipts/textLine';

/** Supplies the base64 JPEGs that the fake camera and the fake scanner return. */
export interface ImageSource {
  createPhoto(): Promise<string>;
  drawPage(lines: TextLine[]): Promise<string>;
}

/** A grey square of 8 by 8 pixels. */
const BLANK_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAD/9k=';

export const BLANK_IMAGES: ImageSource = {
  createPhoto: async () => BLANK_JPEG_BASE64,
  drawPage: async () => BLANK_JPEG_BASE64,
};
