import { View } from 'react-native';

import type { PdfViewerProps } from '@/services/mediaServices';

/** Uses the browser's built-in PDF viewer, with the page fitted to the width. */
export function BrowserPdfViewer({ uri, style }: PdfViewerProps) {
  return (
    <View style={style}>
      <iframe
        key={uri}
        title="PDF"
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
