import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useOffer } from '@/hooks/useOffer';
import { selectPreferences } from '@/store/preferences/slice';

export function ServicesOffer() {
  const navigation = useNavigation();
  const { subscribedProviderIds } = useAppSelector(selectPreferences);
  const { isOpen, closeOffer } = useOffer('services');
  if (!isOpen || subscribedProviderIds.length > 0) {
    return null;
  }
  return (
    <Notice icon="television-play" message="Get films from the services you have">
      <Button variant="link" label="Choose" onPress={() => navigation.navigate('MyServices')} />
      <IconButton
        icon="close"
        label="No thanks"
        color="secondaryText"
        size={20}
        onPress={closeOffer}
      />
    </Notice>
  );
}
