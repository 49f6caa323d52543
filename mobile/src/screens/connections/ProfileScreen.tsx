import { useTranslation } from 'react-i18next';
import { MutualConnections } from '../../components/connections/MutualConnections';
import { ProfileDetails } from '../../components/connections/ProfileDetails';
import {
  ProfileHero,
  ProfileSkeleton,
} from '../../components/connections/ProfileHero';
import { ProfileMenuButton } from '../../components/connections/ProfileMenuButton';
import { RelationshipActions } from '../../components/connections/RelationshipActions';
import { RequestNoteCard } from '../../components/connections/RequestNoteCard';
import {
  getVisibleData,
  Header,
  QueryPlaceholder,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useMemberProfile } from '../../queries/connections/profiles';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('connections');
  const query = useMemberProfile(route.params.memberId);
  const profile = getVisibleData(query);
  const hasMenu = profile && profile.relationship.state !== 'self';

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('profile.title')}
          actions={hasMenu && <ProfileMenuButton profile={profile} />}
        />
      }
      footer={profile && <RelationshipActions profile={profile} />}
    >
      {profile ? (
        <>
          <ProfileHero profile={profile} />
          <RequestNoteCard relationship={profile.relationship} />
          <ProfileDetails profile={profile} />
          <MutualConnections profile={profile} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<ProfileSkeleton />} />
      )}
    </Screen>
  );
}
