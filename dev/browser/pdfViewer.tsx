import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { PdfViewerProps } from '@/services/mediaServices';

import type { FakeDocuments } from '../fakes/fakeDocuments';

const A4_ASPECT_RATIO = 210 / 297;

/** Uses the browser's built-in PDF viewer, with the page fitted to the width. */
export function createPdfViewer(documents: FakeDocuments): ComponentType<PdfViewerProps> {
  return function PdfViewer(props) {
    return (
      <View style={props.style}>
        <iframe
          key={props.uri}
          title="PDF"
          src={`${props.uri}#toolbar=0&view=FitH`}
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
        <documents.PdfViewer {...props} />
      </View>
    );
  };
}
