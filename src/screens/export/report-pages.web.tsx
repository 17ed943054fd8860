import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHEET_WIDTH } from '../../formats/report/styles';
import { REPORT_SCREEN } from '../../presentation/words/export';
import { IconButton } from '../../ui/button';
import { SPACE, TOUCH, useColors } from '../../ui/theme';

/** The pages as they will print, in a frame that can neither run nor open anything. */
export function ReportPages({ html }: { readonly html: string }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(SHEET_WIDTH);
  const [isZoomed, setZoomed] = useState(false);
  const scale = isZoomed ? 1 : Math.min(1, width / SHEET_WIDTH);
  const size = `${100 / scale}%`;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <iframe
        id="report"
        title={REPORT_SCREEN.title}
        sandbox=""
        srcDoc={html}
        style={{ position: 'absolute', width: size, height: size, border: 0, scale, transformOrigin: '0 0' }}
      />
      {width < SHEET_WIDTH && (
        <View style={[styles.zoom, { backgroundColor: colors.group, borderColor: colors.outline }]}>
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? REPORT_SCREEN.zoomOut : REPORT_SCREEN.zoomIn}
            onPress={() => setZoomed(!isZoomed)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  zoom: { position: 'absolute', right: SPACE.m, bottom: SPACE.m, borderRadius: TOUCH, borderWidth: 1 },
});
