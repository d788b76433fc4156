import { LinearGradient } from 'expo-linear-gradient';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { artworkPalettes } from '@/styles/artwork';
import { colors, POSTER_ASPECT_RATIO, radius } from '@/styles/theme';

const POSTERS = [
  { icon: 'snowflake', palette: artworkPalettes.winter, rotate: '-13deg', translateY: 16 },
  { icon: 'alien', palette: artworkPalettes.space, rotate: '-4deg', translateY: 0 },
  { icon: 'sprout', palette: artworkPalettes.desert, rotate: '4deg', translateY: 0 },
  { icon: 'moon-waning-crescent', palette: artworkPalettes.night, rotate: '13deg', translateY: 16 },
] as const;

/** Diameters of the rings behind each icon, as fractions of the poster's width. */
const RING_DIAMETERS = [1.15, 0.9, 0.65];

/** Welcome's artwork: four imaginary posters. */
export function PosterFan() {
  const width = useIsCompactScreen() ? 82 : 108;
  const posterSize = {
    width,
    height: width / POSTER_ASPECT_RATIO,
    marginHorizontal: -width * 0.17,
  };
  return (
    <View style={styles.fan} aria-hidden>
      {POSTERS.map(({ icon, palette, rotate, translateY }) => (
        <LinearGradient
          key={icon}
          colors={[palette.top, palette.bottom]}
          style={[styles.poster, posterSize, { transform: [{ translateY }, { rotate }] }]}
        >
          {RING_DIAMETERS.map(diameter => (
            <View
              key={diameter}
              style={[styles.ring, { width: width * diameter, height: width * diameter }]}
            />
          ))}
          <MaterialDesignIcons name={icon} color={palette.icon} size={width * 0.48} />
        </LinearGradient>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingTop: 8, paddingBottom: 28 },
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.card,
  },
  ring: {
    position: 'absolute',
    opacity: 0.07,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
