import truncate from 'lodash/truncate';
import { useState } from 'react';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const COLLAPSED_LENGTH = 150;
/** Hiding only a few words would not save a line. */
const MAX_UNCOLLAPSED_LENGTH = 190;

/** Collapses a long overview, so that "Where to stream" stays near the top of the screen. */
export function Overview({ overview }: { overview: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (overview === '') {
    return null;
  }
  if (isExpanded || overview.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <Text>{overview}</Text>;
  }
  return (
    <Touchable onPress={() => setIsExpanded(true)}>
      <Text>
        {truncate(overview, { length: COLLAPSED_LENGTH, separator: /[,.]? /, omission: '… ' })}
        <Text variant="bodyBold" color="accentText">
          More
        </Text>
      </Text>
    </Touchable>
  );
}
