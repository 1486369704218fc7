import type { ImageProps } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { Image, type ImageURISource } from 'react-native';

/** Stands in for expo-image, whose native view reports when it is displayed. */
export function DisplayedImage({ source, accessibilityLabel, onDisplay }: ImageProps) {
  const reportDisplay = useEffectEvent(() => onDisplay?.());
  useEffect(() => reportDisplay(), []);
  return <Image source={source as ImageURISource} accessibilityLabel={accessibilityLabel} />;
}
