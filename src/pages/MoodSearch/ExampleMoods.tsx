import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { RowSection } from './RowSection';

const EXAMPLES: { icon: IconName; query: string }[] = [
  { icon: 'snowflake', query: 'slow, melancholic, snowy' },
  { icon: 'sofa-outline', query: 'cosy and funny, under 100 minutes' },
  { icon: 'heart-outline', query: 'rough day, I need a hug' },
  { icon: 'head-question-outline', query: 'mind-bending but not scary' },
  { icon: 'weather-night', query: 'like Amélie but darker' },
  { icon: 'account-star-outline', query: 'feel-good with Tom Hanks' },
];

/** Choosing an example only fills the field, so that a stray tap cannot use the free search. */
export function ExampleMoods({ onChoose }: { onChoose: (query: string) => void }) {
  return (
    <RowSection heading="Try a mood">
      {EXAMPLES.map(({ icon, query }) => (
        <ListRow key={query} icon={icon} label={query} onPress={() => onChoose(query)} />
      ))}
    </RowSection>
  );
}
