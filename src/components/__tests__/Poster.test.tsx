import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ConfigContext } from '@/services/context';
import { createFilm } from '@/testing/factories';

import { Poster } from '../Poster';

it('shows the title on a card when the film has no poster', () => {
  render(
    <ConfigContext value={{ apiUrl: 'https://api.test', imageBaseUrl: 'https://images.test' }}>
      <Poster film={createFilm(1, { title: 'Fargo', posterPath: null })} />
    </ConfigContext>,
  );

  expect(screen.getByText('Fargo', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
