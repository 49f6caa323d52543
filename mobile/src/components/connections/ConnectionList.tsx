import type { Connection } from '@homefolk/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../navigation';
import { useConnections } from '../../queries/connections/connections';
import { spacing } from '../../theme';
import { Button, EmptyState, PagedList, SearchField } from '../ui';

interface ConnectionListProps {
  renderConnection: (connection: Connection) => ReactNode;
}

function getConnectionId(connection: Connection) {
  return connection.id;
}

/** The member's connections under a search field. It fills its parent. */
export function ConnectionList({ renderConnection }: ConnectionListProps) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const connections = useConnections(debouncedText);

  const emptyState = debouncedText ? (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatch.title')}
      message={t('list.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t('list.empty.title')}
      message={t('list.empty.message')}
    >
      <Button
        label={t('findPeople')}
        onPress={() => navigation.navigate('Discover')}
      />
    </EmptyState>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={connections}
        getKey={getConnectionId}
        renderItem={renderConnection}
        gap={spacing.sm}
        empty={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
