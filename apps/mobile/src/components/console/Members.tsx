import type { Member } from '@winery-guide/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { type Loadable } from '@/lib/loadable';
import { Heading, Muted } from '@/components/ui/Words';
import { space } from '@/lib/theme';

interface Props {
  title: string;
  query: Loadable<Member[]>;
  action?(member: Member): ReactNode;
}

export function Members({ title, query, action }: Props): ReactElement {
  return (
    <>
      <Heading>{title}</Heading>
      <Loaded query={query} noun="list">
        {(members) =>
          members.length === 0 ? (
            <Muted>Nobody yet. People appear here once they accept.</Muted>
          ) : (
            <View style={styles.fullWidth}>
              {members.map((member) => (
                <Row key={member.id} trailing={action?.(member)}>
                  <Text variant="titleMedium">{member.displayName || member.email}</Text>
                  {member.displayName ? <Muted>{member.email}</Muted> : null}
                </Row>
              ))}
            </View>
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
