import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function RowSection({ heading, children }: { heading: string; children: ReactNode }) {
  return (
    <View style={tw`mt-1 gap-2`}>
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}
