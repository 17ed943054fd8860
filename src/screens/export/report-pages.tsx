import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { asPreview } from '../../formats/report/report';

// An origin that is not listed would be handed to the browser. So all are listed, and then refused.
const ORIGINS = ['*'];

/** The pages as they will print. Two fingers zoom. */
export const ReportPages = ({ html }: { readonly html: string }): ReactElement => (
  <WebView
    testID="report"
    source={{ html: asPreview(html) }}
    javaScriptEnabled={false}
    originWhitelist={ORIGINS}
    onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    dataDetectorTypes={['none']}
    textZoom={100}
    minimumFontSize={1}
  />
);
