import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { showToast, StateMessage } from '@/design-system';

export interface HtmlViewProps {
  /** The name that screen readers announce. */
  label: string;
  /** A whole document, which is scaled to the width in its viewport tag. Scripts do not run. */
  html: string;
}

export interface PdfViewProps {
  label: string;
  uri: string;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function NativeHtmlView({ label, html }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.webView}
    />
  );
}

async function openInPdfApp(uri: string): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    showToast("Couldn't find an app that opens PDFs. You can still share or save it.");
  }
}

export function NativePdfView({ label, uri }: PdfViewProps) {
  // Android's WebView cannot display a PDF.
  if (Platform.OS === 'android') {
    return (
      <StateMessage
        artwork="page-facing-up"
        title="Your PDF is ready"
        message="It opens in this phone's PDF viewer."
        action={{ label: 'Open PDF', onPress: () => openInPdfApp(uri) }}
      />
    );
  }
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
