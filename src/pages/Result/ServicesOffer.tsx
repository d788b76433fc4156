import { useNavigation } from '@react-navigation/native';

import { OfferNotice } from '@/components/OfferNotice';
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
    <OfferNotice
      icon="television-play"
      message="Get films from the services you have"
      acceptLabel="Choose"
      onAccept={() => navigation.navigate('MyServices')}
      onDismiss={closeOffer}
    />
  );
}
