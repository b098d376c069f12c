import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TextLine } from '@/domain/receipts/textLine';

/**
 * A path in the app's own storage. It is relative because the iOS container moves at each update.
 * Files under `documents/` are durable; the operating system may delete those under `cache/`.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Each write creates missing parent directories and replaces an existing file. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri`, from the camera or a picker, to `path`. */
  importFile(sourceUri: string, path: FilePath): Promise<void>;
  /** Returns the size in bytes, or null when no file exists at `path`. */
  getSize(path: FilePath): Promise<number | null>;
  /** Returns a URI that an image, a PDF viewer or the share sheet can load. */
  getUri(path: FilePath): string;
  readBase64(path: FilePath): Promise<string>;
  writeBase64(path: FilePath, base64: string): Promise<void>;
  move(fromPath: FilePath, toPath: FilePath): Promise<void>;
  /** Removes a file or a directory. A missing path is not an error. */
  remove(path: FilePath): Promise<void>;
  /** Removes a temporary file from the camera, the scanner or a picker. */
  removeTemporaryFile(uri: string): Promise<void>;
}

export interface MediaStore {
  upload(localPath: FilePath, key: string): Promise<{ url: string }>;
  /** Returns the local file for `key`, and downloads it first when the phone has no copy. */
  get(key: string): Promise<FilePath>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn?: boolean;
  onReady?(): void;
  onError?(error: Error): void;
  /** When set, the preview scans for barcodes and may report the same one many times. */
  onBarcode?(code: string): void;
}

export interface CameraService {
  /** Shows the system prompt when the user has not answered it yet. */
  requestPermission(): Promise<'granted' | 'denied'>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PdfViewerProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError(): void;
}

/** Each URI that these functions return is a temporary file, which the caller imports or removes. */
export interface DocumentService {
  /** Opens the scanner. Returns one cropped JPEG for each page, or null when the user cancels. */
  scanPages(): Promise<string[] | null>;
  /** Returns a photo from the library, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns a copy of a PDF from the phone's files, or null when the user cancels. */
  pickPdf(): Promise<string | null>;
  /** Returns a JPEG copy that is small enough to upload and still legible. */
  downscaleImage(imageUri: string): Promise<string>;
  /** Recognizes text on the device. */
  recognizeText(imageUri: string): Promise<TextLine[]>;
  /** Returns an A4 PDF with one JPEG on each page. */
  createPdfFromImages(imageUris: string[]): Promise<string>;
  /** Returns an A4 PDF of `html`. */
  createPdfFromHtml(html: string): Promise<string>;
  sharePdf(uri: string): Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
