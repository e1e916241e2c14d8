import type { Member } from '@winery-guide/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { type Loadable } from '@/lib/loadable';
import { Heading, Muted } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { WriteAction } from './WriteAction';

/** Lets rows reach the edges of a padded form. */
export function FullWidth({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullWidth}>{children}</View>;
}

interface Props {
  title: string;
  query: Loadable<Member[]>;
  /** Says what removing someone does. */
  afterRemoval: string;
  remove(userId: string): Promise<void>;
}

export function Members({ title, query, afterRemoval, remove }: Props): ReactElement {
  const removal = ({ id, email }: Member): ReactElement => (
    <WriteAction
      label="Remove"
      spokenAs={`Remove ${email}`}
      emphasis="danger"
      question={{ title: `Remove ${email}?`, message: afterRemoval, action: 'Remove', destructive: true }}
      write={() => remove(id)}
    />
  );
  return (
    <>
      <Heading>{title}</Heading>
      <Loaded query={query} noun="list">
        {(members) =>
          members.length === 0 ? (
            <Muted>Nobody yet. People appear here once they accept.</Muted>
          ) : (
            <FullWidth>
              {members.map((member) => (
                <Row key={member.id} trailing={removal(member)}>
                  <Text variant="titleMedium">{member.displayName || member.email}</Text>
                  {member.displayName ? <Muted>{member.email}</Muted> : null}
                </Row>
              ))}
            </FullWidth>
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
