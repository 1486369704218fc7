import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { colors, radius } from '@/theme/theme';

import type { PagePreview } from '../import/importPages';

interface PagePictureProps {
  /** Undefined while the page is waiting to be drawn. */
  preview: PagePreview | undefined;
  style: StyleProp<ViewStyle>;
}

export function PagePicture({ preview, style }: PagePictureProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {!preview && <ActivityIndicator color={colors.textSecondary} />}
      {preview && !preview.uri && <Icon name="alert-circle" color={colors.danger} />}
      {preview?.uri && (
        <Image
          source={{ uri: preview.uri }}
          recyclingKey={preview.uri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
