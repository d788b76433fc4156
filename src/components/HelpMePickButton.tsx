import { useNavigation } from '@react-navigation/native';

import type { FilmSummary } from '@/api/generated';
import type { SaveSource } from '@/store/savedFilms/slice';
import { createCustomBracket } from '@/utils/bracket';

import { Button } from './Button';

interface HelpMePickButtonProps {
  /** Returns four or more films. */
  getCandidates: () => FilmSummary[];
  source: SaveSource;
}

export function HelpMePickButton({ getCandidates, source }: HelpMePickButtonProps) {
  const navigation = useNavigation();
  const startGauntlet = () =>
    navigation.navigate('HelpMePick', { films: createCustomBracket(getCandidates()), source });
  return <Button variant="pill" icon="tournament" label="Help me pick" onPress={startGauntlet} />;
}
