import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FilePlaceholder } from './FilePlaceholder';
import { useFileUri, type FileReference } from './useFileUri';

interface FileImageProps {
  file: FileReference;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** A thumbnail of a synced file, or an icon that says why the file is not on the device. */
export function FileImage({ file, contentFit = 'cover', style }: FileImageProps) {
  const state = useFileUri(file);
  return (
    <View style={[styles.frame, style]}>
      {state.status === 'ready' ? (
        <Image
          source={{ uri: state.uri }}
          recyclingKey={file.fileKey}
          contentFit={contentFit}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <FilePlaceholder state={state} isCompact />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The image replaces the placeholder at any time, and a touch whose target unmounts is cancelled.
  frame: { overflow: 'hidden', pointerEvents: 'box-only' },
});
