import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/theme';

/** The black frame of the camera and the photo viewer. `isRow` lays `children` out side by side. */
export function DarkScreen({ isRow, children }: { isRow?: boolean; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, padding, isRow && styles.row]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.darkSurface },
  row: { flexDirection: 'row' },
});
