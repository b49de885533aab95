import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wider than any content, so that text is measured without wrapping. */
const UNCONSTRAINED_WIDTH = 2000;

/** Lays out `children` on one line, and scales that line down to the available width. */
export function ScaleToFit({ children }: { children: ReactNode }) {
  const [availableWidth, setAvailableWidth] = useState(UNCONSTRAINED_WIDTH);
  const [contentWidth, setContentWidth] = useState(0);
  const scale = contentWidth > availableWidth ? availableWidth / contentWidth : 1;
  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.canvas}>
        <View
          style={[styles.content, { transform: [{ scale }] }]}
          onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { width: '100%', overflow: 'hidden' },
  canvas: { width: UNCONSTRAINED_WIDTH, flexDirection: 'row' },
  content: { flexDirection: 'row', alignItems: 'center', transformOrigin: 'left center' },
});
