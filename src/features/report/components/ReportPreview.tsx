import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/shared/ui/theme';

import type { ReportDocument } from '../exportPdf';

/** The document's viewport tag scales its pages to the screen. */
export function ReportPreview({ html }: ReportDocument): ReactNode {
  return (
    <WebView source={{ html }} javaScriptEnabled={false} textZoom={100} style={styles.preview} />
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: colors.hairline },
});
