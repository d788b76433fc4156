import Constants from 'expo-constants';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { type TextSection, TextSections } from '@/components/TextSections';
import type { PageProps } from '@/router/types';

const SECTIONS: TextSection[] = [
  {
    heading: 'Film data',
    body: 'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
  },
  { heading: 'Where to stream', body: 'Streaming data by JustWatch.' },
  {
    heading: 'What we keep',
    body: 'Your settings, picks, saved and seen films and mood searches. If you sign in, your e-mail address and subscription too. No ads and no tracking.',
  },
];

export function AboutPage({ navigation }: PageProps<'About'>) {
  return (
    <ScrollScreen header={<StackHeader exit="back" title="About" />}>
      <View>
        <Text variant="screenTitle">Duskpick</Text>
        <Text color="secondaryText">Version {Constants.expoConfig?.version}</Text>
      </View>
      <TextSections sections={SECTIONS} />
      <Card>
        <LinkRow
          icon="file-document-outline"
          label="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon="shield-lock-outline"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </ScrollScreen>
  );
}
