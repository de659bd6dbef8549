import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';

import { colors, Icon, radii, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { fetchImage } from '@/src/services/images';

import { Tappable } from './Tappable';

interface ProtectedImageProps {
  path: string;
  label: string;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onPress?: () => void;
}

/** A picture on the server, which needs her token. */
export function ProtectedImage({ path, label, resizeMode, style, onPress }: ProtectedImageProps): ReactElement {
  const { data, isError, refetch } = useQuery({
    queryKey: ['image', path],
    queryFn: () => fetchImage(path),
    staleTime: 'static',
  });
  if (isError) {
    return (
      <Tappable
        aria-label={words.common.imageFailed}
        onPress={() => void refetch()}
        style={[styles.image, styles.failed, style]}
      >
        <Icon name="refresh" />
      </Tappable>
    );
  }
  const picture = data && (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri: data }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress} style={[styles.image, style]}>
      {picture}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.image, style]}>
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    width: sizes.figure,
    height: sizes.figure,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.hairline,
  },
  failed: { alignItems: 'center', justifyContent: 'center' },
});
