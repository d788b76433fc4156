import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { type Feature, FeatureList } from '@/components/FeatureList';
import { LinkRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useCountryName } from '@/hooks/useCountryName';
import { spacing } from '@/styles/theme';

import { PosterFan } from './PosterFan';
import { useWelcome } from './useWelcome';

const FEATURES: Feature[] = [
  { icon: 'weather-sunset', text: 'Four new films every evening at 17:00' },
  { icon: 'gesture-tap', text: 'Pick between two, three times' },
  { icon: 'television-play', text: 'See where to stream the winner' },
];

export function WelcomePage() {
  const countryName = useCountryName();
  const { openCountryPicker, continueAsGuest, openSignIn } = useWelcome();
  return (
    <ScrollScreen
      footer={
        <>
          <Card style={styles.country}>
            <LinkRow
              icon="earth"
              label="Country"
              value={countryName ?? 'Choose your country'}
              onPress={openCountryPicker}
            />
          </Card>
          <Button label="Continue as guest" onPress={continueAsGuest} />
          <Button variant="secondary" label="Sign in" onPress={openSignIn} />
        </>
      }
    >
      <View style={styles.introduction}>
        <PosterFan />
        <View>
          <Text variant="hero" role="heading" isCentered>
            Duskpick
          </Text>
          <Text isCentered>Four films. Three taps. Decided.</Text>
        </View>
        <FeatureList features={FEATURES} iconColor="accent" />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  country: { marginBottom: spacing.xs },
});
