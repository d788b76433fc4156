import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '@/services/context';
import { colors } from '@/styles/theme';
import { getPosterUrl } from '@/utils/posterUrl';

/** Tints the top of a screen with the poster's colors. */
export function PosterBackdrop({ posterPath }: { posterPath: string | null }) {
  const { imageBaseUrl } = useConfig();
  if (posterPath === null) {
    return null;
  }
  return (
    <View style={styles.backdrop} aria-hidden>
      <Image
        source={getPosterUrl(imageBaseUrl, posterPath)}
        blurRadius={50}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[colors.backdropScrim, colors.backdropScrim, colors.background]}
        locations={[0, 0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: 420, overflow: 'hidden' },
});
