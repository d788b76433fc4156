import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';

import type { MoodSearch } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { FilmRow } from '@/components/FilmRow';
import { HelpMePickButton } from '@/components/HelpMePickButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BRACKET_SIZE } from '@/utils/bracket';

export function SearchResults({ search: { films, reasons } }: { search: MoodSearch }) {
  const navigation = useNavigation();
  const heading = films.length === 1 ? '1 film' : `${films.length} films`;
  useAnnouncement(films.length > 0 ? `Found ${heading}` : null);

  if (films.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="Try describing it differently"
        message="Name a feeling, a pace or a setting. That search didn't count."
      />
    );
  }
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <Text variant="heading" role="heading">
          {heading}
        </Text>
        {films.length >= BRACKET_SIZE && (
          <HelpMePickButton getCandidates={() => films} source="mood" />
        )}
      </View>
      {films.map((film, index) => (
        <FilmRow
          key={film.tmdbId}
          film={film}
          note={reasons[index] ?? ''}
          onPress={() => navigation.navigate('FilmDetail', { film, source: 'mood' })}
        />
      ))}
    </View>
  );
}
