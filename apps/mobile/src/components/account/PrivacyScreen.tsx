import { DELETED_USER, LIMITS } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Body, layout } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Words';

const TOPICS: Record<string, string[]> = {
  'In short': [
    'You can use the guide without an account. It has no advertising and no tracking. What it keeps about you is on your device and on the server of whoever runs this guide, and travels between them encrypted.',
  ],
  'Your location': [
    'Your exact position stays on your device. To find wineries, the server gets it rounded to about a kilometre, and neither stores nor logs it.',
    'Search words and places that you type go to the server to be looked up.',
    'On a phone, Google draws the map and sees which area you look at. Directions hands the winery’s location to your maps app.',
  ],
  'Your account': [
    `The server keeps your e-mail address, your name if you give one, your date of birth, your favourites and your messages. The date shows that you are ${LIMITS.minimumAge} or older. Your password is kept only as a hash, which cannot be read back.`,
  ],
  'Messages and photos': [
    'A thread and its photos can be read by you, that winery’s staff and the guide’s administrators. They see the name that you gave, or “Visitor”.',
    'A photo loses its hidden details, such as where it was taken, before it is stored.',
  ],
  'On your device': [
    'The app keeps your last place, your trail plans, whether you passed the age question, and what you have loaded, so that it works without a signal.',
    'Signing out removes your profile, favourites, messages and drafts from the device.',
  ],
  'Deleting your data': [
    'Delete account, under Account, takes effect at once. It removes your profile, date of birth, sign-ins, favourites and message photos.',
    `Wineries keep the text of your messages, from “${DELETED_USER}” and with no link to you. Backups made earlier hold your data until whoever runs the guide discards them.`,
  ],
  'Data credits': [
    'Towns and postal codes come from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence (CC BY 4.0).',
    'The browser’s map is made with Natural Earth (naturalearthdata.com), which is in the public domain.',
    'Time zone boundaries are © OpenStreetMap contributors, under the Open Database License.',
  ],
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Body>
        {Object.entries(TOPICS).map(([topic, paragraphs]) => (
          <View key={topic} style={layout.stack}>
            <Heading>{topic}</Heading>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="bodyLarge">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </Body>
    </Screen>
  );
}
