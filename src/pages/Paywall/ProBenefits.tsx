import { View } from 'react-native';
import tw from 'twrnc';

import { type Feature, FeatureList } from '@/components/FeatureList';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';

const FEATURES: Feature[] = [
  { icon: 'check', text: 'Unlimited mood searches' },
  { icon: 'check', text: 'Films matched by feeling, not genre' },
];

export function ProBenefits() {
  const isCompact = useIsCompactScreen();
  return (
    <View style={tw`grow justify-center gap-2`}>
      <View style={tw`items-center`}>
        {!isCompact && <Icon name="creation" color="accent" size={72} />}
        <Text variant="hero" role="heading" isCentered>
          Duskpick Pro
        </Text>
        <Text isCentered>Describe any feeling. Find the film.</Text>
      </View>
      <FeatureList features={FEATURES} iconColor="success" />
    </View>
  );
}
