import type { HtmlViewProps, PdfViewProps } from '@/services/documentViews';
import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { decodeDataUri } from './dataUris';
import { parseFakePdf } from './fakePrint';

/** An iframe ignores the viewport tag, so it is scaled as a phone's web view would be. */
export function BrowserHtmlView({ label, html }: HtmlViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const viewportWidth = Number(html.match(/name="viewport" content="width=(\d+)/)?.[1]);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {!!layout?.width && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: (layout.height * viewportWidth) / layout.width,
            border: 0,
            transform: `scale(${layout.width / viewportWidth})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

export function BrowserPdfView({ label, uri }: PdfViewProps) {
  return <BrowserHtmlView label={label} html={parseFakePdf(decodeDataUri(uri)).html} />;
}
