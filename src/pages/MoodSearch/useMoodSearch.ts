import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { toApiError } from '@/api/errors';
import { type MoodSearch, useListMoodSearchesQuery } from '@/api/generated';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { selectSearchAccess } from '@/store/moodSearches/selectors';
import { runMoodSearch } from '@/store/moodSearches/thunks';
import { isQueryValid, normalizeQuery } from '@/utils/moodQuery';

export function useMoodSearch() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const access = useAppSelector(selectSearchAccess);
  const { refetch: refetchQuota } = useListMoodSearchesQuery(
    access.kind === 'guest' ? skipToken : undefined,
  );
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const [text, setText] = useState('');
  const [shownSearch, setShownSearch] = useState<MoodSearch | null>(null);
  // A query keeps its id until it is answered, so that retrying a lost response uses no quota.
  const unansweredRequest = useRef<{ id: string; query: string }>(null);

  async function sendQuery(query: string): Promise<void> {
    if (unansweredRequest.current?.query !== query) {
      unansweredRequest.current = { id: randomUUID(), query };
    }
    try {
      setShownSearch(await dispatch(runMoodSearch(unansweredRequest.current.id, query)));
      unansweredRequest.current = null;
    } catch (searchError) {
      if (toApiError(searchError).code !== 'search_quota_exhausted') {
        throw searchError;
      }
      unansweredRequest.current = null;
      void refetchQuota();
      navigation.navigate('Paywall');
    }
  }

  function submitQuery(): void {
    if (!isQueryValid(text) || isPending) {
      return;
    }
    Keyboard.dismiss();
    const query = normalizeQuery(text);
    // Its results are already shown, so a second tap must not use quota or open Paywall.
    if (shownSearch?.query === query) {
      return;
    }
    const isRetry = unansweredRequest.current?.query === query;
    if (access.kind === 'guest') {
      navigation.navigate('SignIn');
    } else if (access.kind === 'exhausted' && !isRetry) {
      navigation.navigate('Paywall');
    } else {
      runTask(() => sendQuery(query));
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
    if (nextText === '') {
      setShownSearch(null);
    }
  }

  function openPastSearch(search: MoodSearch): void {
    Keyboard.dismiss();
    changeText(search.query);
    setShownSearch(search);
  }

  return { access, text, shownSearch, isPending, error, changeText, submitQuery, openPastSearch };
}
