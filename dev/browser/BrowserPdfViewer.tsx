import { View } from 'react-native';

import type { PdfViewerProps } from '@/services/mediaServices';

const A4_ASPECT_RATIO = 210 / 297;

/** Uses the browser's built-in PDF viewer, with the page fitted to the width. */
export function BrowserPdfViewer({ uri, style }: PdfViewerProps) {
  return (
    <View style={style}>
      <iframe
        key={uri}
        title="PDF"
        src={`${uri}#toolbar=0&view=FitH`}
        style={{
          position: 'absolute',
          width: '100%',
          maxHeight: '100%',
          aspectRatio: A4_ASPECT_RATIO,
          border: 0,
          // Hides the viewer's dark margin.
          clipPath: 'inset(6px)',
        }}
      />
    </View>
  );
}
