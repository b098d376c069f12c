/** The import throws when the native module is absent, which must not prevent the app's launch. */
export function importDocumentScanner(): Promise<
  typeof import('react-native-document-scanner-plugin')
> {
  return import('react-native-document-scanner-plugin');
}

/** The module imports SwiftUI views, which Android does not have. */
export function importIosWidget(): Promise<typeof import('@/widgets/iosWidget')> {
  return import('@/widgets/iosWidget');
}
