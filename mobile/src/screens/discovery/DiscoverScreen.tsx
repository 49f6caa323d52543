import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/app/TabHeader';
import { FilterButton } from '../../components/discovery/FilterButton';
import { MemberGrid } from '../../components/discovery/MemberGrid';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useReferenceNames } from '../../data';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';

export function DiscoverScreen() {
  const { t } = useTranslation(['discovery', 'shell']);
  const navigation = useAppNavigation();
  const { homeCountry, city, paused } = useMe();
  const { getCountryName } = useReferenceNames();

  return (
    <Screen
      isScrollable={paused}
      header={
        <TabHeader
          title={t('shell:tabs.discover')}
          subtitle={t('subtitle', {
            country: getCountryName(homeCountry ?? ''),
            city,
          })}
          actions={!paused && <FilterButton />}
        />
      }
    >
      {paused ? (
        <EmptyState
          icon={CirclePause}
          title={t('paused.title')}
          message={t('paused.message')}
        >
          <Button
            label={t('paused.action')}
            onPress={() => navigation.navigate('PrivacyControls')}
          />
        </EmptyState>
      ) : (
        <MemberGrid />
      )}
    </Screen>
  );
}
