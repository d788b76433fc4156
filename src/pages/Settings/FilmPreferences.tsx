import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Provider } from '@/api/generated';
import { Card } from '@/components/Card';
import { type Choice, ChoiceSheet } from '@/components/ChoiceSheet';
import { LinkRow } from '@/components/ListRow';
import { SelectionMark } from '@/components/SelectionRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCountryName } from '@/hooks/useCountryName';
import { useProviders } from '@/hooks/useProviders';
import { changePreferences, selectPreferences } from '@/store/preferences/slice';

import { SwitchRow } from './SwitchRow';

const RUNTIME_LIMITS = [null, 90, 120, 150] as const;

function formatRuntimeLimit(minutes: number | null): string {
  return minutes === null ? 'Any' : `${minutes} minutes`;
}

/** Returns "None", "Netflix" or "Netflix +1". */
function formatServices(providerIds: number[], providers: Provider[] | undefined): string {
  const firstName = providers?.find(({ id }) => providerIds.includes(id))?.name;
  if (firstName === undefined) {
    return providerIds.length === 0 ? 'None' : `${providerIds.length} chosen`;
  }
  return providerIds.length === 1 ? firstName : `${firstName} +${providerIds.length - 1}`;
}

export function FilmPreferences() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const countryName = useCountryName();
  const { providers } = useProviders();
  const { subscribedProviderIds, maxRuntimeMinutes, maxCertification } =
    useAppSelector(selectPreferences);
  const [isRuntimeSheetOpen, setIsRuntimeSheetOpen] = useState(false);

  const runtimeChoices = RUNTIME_LIMITS.map((minutes): Choice => ({
    label: formatRuntimeLimit(minutes),
    role: 'radio',
    'aria-checked': minutes === maxRuntimeMinutes,
    accessory: <SelectionMark role="radio" isSelected={minutes === maxRuntimeMinutes} />,
    onPress: () => dispatch(changePreferences({ maxRuntimeMinutes: minutes })),
  }));

  return (
    <Card>
      <LinkRow
        icon="earth"
        label="Country"
        value={countryName}
        onPress={() => navigation.navigate('CountryPicker')}
      />
      <LinkRow
        icon="television-play"
        label="My services"
        value={formatServices(subscribedProviderIds, providers)}
        onPress={() => navigation.navigate('MyServices')}
      />
      <LinkRow
        icon="timer-outline"
        label="Longest film"
        value={formatRuntimeLimit(maxRuntimeMinutes)}
        onPress={() => setIsRuntimeSheetOpen(true)}
      />
      <SwitchRow
        icon="human-male-child"
        label="Family-friendly only"
        isOn={maxCertification !== null}
        onChange={isOn => dispatch(changePreferences({ maxCertification: isOn ? 'PG' : null }))}
      />
      {isRuntimeSheetOpen && (
        <ChoiceSheet
          title="Longest film"
          choices={runtimeChoices}
          onDismiss={() => setIsRuntimeSheetOpen(false)}
        />
      )}
    </Card>
  );
}
