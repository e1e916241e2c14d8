import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { AboutGuide } from '@/components/guide/AboutGuide';
import { Body, layout } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/Words';
import type { Policy } from './policy';

export function PolicyText({ policy, children }: { policy: Policy; children?: ReactNode }): ReactElement {
  return (
    <Body>
      {Object.entries(policy.topics).map(([topic, paragraphs]) => (
        <View key={topic} style={layout.stack}>
          <Heading>{topic}</Heading>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="bodyLarge">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      {children}
      <AboutGuide />
    </Body>
  );
}
