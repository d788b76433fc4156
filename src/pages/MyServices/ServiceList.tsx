import xor from 'lodash/xor';
import { useState } from 'react';

import type { Provider } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SelectionRow } from '@/components/SelectionRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { changePreferences, selectPreferences } from '@/store/preferences/slice';
import { matchesSearchText } from '@/utils/searchText';

export function ServiceList({ providers }: { providers: Provider[] }) {
  const dispatch = useAppDispatch();
  const { subscribedProviderIds } = useAppSelector(selectPreferences);
  const [searchText, setSearchText] = useState('');

  function toggleService(providerId: number): void {
    dispatch(
      changePreferences({ subscribedProviderIds: xor(subscribedProviderIds, [providerId]) }),
    );
  }

  return (
    <>
      <SearchField
        role="searchbox"
        autoCorrect={false}
        label="Search services"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        data={providers.filter(({ name }) => matchesSearchText(name, searchText))}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id, name } }) => (
          <SelectionRow
            role="checkbox"
            label={name}
            isSelected={subscribedProviderIds.includes(id)}
            onPress={() => toggleService(id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="television-off"
            title="No service found"
            message="Only services that stream films in your country are listed."
          />
        }
      />
    </>
  );
}
