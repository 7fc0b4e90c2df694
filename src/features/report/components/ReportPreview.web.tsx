import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPreviewPixelWidth } from '../document/paper';
import type { ReportDocument } from '../exportPdf';

export function ReportPreview({ name, html, paper }: ReportDocument): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const width = getPreviewPixelWidth(paper);
  const scale = size.width / width;
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.container}>
      {scale > 0 && (
        <iframe
          name={name}
          title={t('report.screen.pages')}
          srcDoc={html}
          sandbox="allow-same-origin allow-modals"
          style={{
            position: 'absolute',
            width,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
