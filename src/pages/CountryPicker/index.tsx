import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SelectionRow } from '@/components/SelectionRow';
import { StackHeader } from '@/components/StackHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/types';
import { changePreferences, selectCountry } from '@/store/preferences/slice';
import { searchCountries } from '@/utils/countries';

export function CountryPickerPage({ navigation }: PageProps<'CountryPicker'>) {
  const dispatch = useAppDispatch();
  const selectedCode = useAppSelector(selectCountry);
  const [searchText, setSearchText] = useState('');
  const countries = sortBy(searchCountries(searchText), ({ code }) => code !== selectedCode);

  function chooseCountry(country: string): void {
    dispatch(changePreferences({ country }));
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader exit="close" title="Where do you watch?" />}>
      <SearchField
        role="searchbox"
        autoCorrect={false}
        label="Search countries"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        renderItem={({ item: { code, name } }) => (
          <SelectionRow
            role="radio"
            label={name}
            isSelected={code === selectedCode}
            onPress={() => chooseCountry(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="earth-off" title="No country found" message="Try its English name." />
        }
      />
    </Screen>
  );
}
