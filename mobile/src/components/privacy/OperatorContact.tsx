import Mail from 'lucide-react-native/icons/mail';
import { useDevice } from '../../device';
import { useRouteQuery } from '../../queries';
import {
  ListSkeleton,
  QueryView,
  SettingsCard,
  SettingsRow,
  useToast,
} from '../ui';

export function OperatorContact() {
  const { links } = useDevice();
  const { showError } = useToast();
  const query = useRouteQuery({ resource: 'me', route: 'GET /operator' });

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {({ name, email }) => (
        <SettingsCard>
          <SettingsRow
            icon={Mail}
            title={name}
            subtitle={email}
            onPress={() => links.openUrl(`mailto:${email}`).catch(showError)}
          />
        </SettingsCard>
      )}
    </QueryView>
  );
}
