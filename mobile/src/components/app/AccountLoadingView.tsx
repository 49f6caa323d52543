import { useTranslation } from 'react-i18next';
import { useSession } from '../../queries';
import {
  Button,
  LargeHeader,
  QueryPlaceholder,
  Screen,
  type QueryState,
} from '../ui';

/** Stands in for the whole app while the signed-in member is neither cached nor fetched. */
export function AccountLoadingView({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation('shell');
  const { signOut } = useSession();
  return (
    <Screen
      isScrollable
      header={<LargeHeader title={t('appName')} />}
      footer={
        !query.isFetching && (
          <Button variant="plain" label={t('signOut')} onPress={signOut} />
        )
      }
    >
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
