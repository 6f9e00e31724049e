import { useRef, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Shrinks its content above the keyboard. Edge-to-edge Android needs this as much as iOS. */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  const containerRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  // Headers and banners vary in height, so the distance from the window's top is measured.
  const measureTopOffset = () =>
    containerRef.current?.measureInWindow((_x, y) => setTopOffset(y));
  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
