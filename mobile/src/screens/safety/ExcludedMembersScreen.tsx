import type { ExcludedMember } from '@homefolk/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ExcludedMemberCard } from '../../components/safety/ExcludedMemberCard';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  Text,
} from '../../components/ui';
import { useExcludedMembers } from '../../queries/safety/exclusions';

const LISTS_BY_SCREEN = {
  BlockedMembers: { kind: 'blocked', icon: Ban },
  HiddenMembers: { kind: 'hidden', icon: EyeOff },
} as const;

interface ExcludedMembersScreenProps {
  route: { name: keyof typeof LISTS_BY_SCREEN };
}

function getMemberId(member: ExcludedMember) {
  return member.id;
}

export function ExcludedMembersScreen({ route }: ExcludedMembersScreenProps) {
  const { t } = useTranslation('safety');
  const { kind, icon } = LISTS_BY_SCREEN[route.name];
  const members = useExcludedMembers(kind);
  const hasMembers = Boolean(members.data?.items.length);
  const renderMember = useCallback(
    (member: ExcludedMember) => (
      <ExcludedMemberCard kind={kind} member={member} />
    ),
    [kind],
  );

  return (
    <Screen header={<Header title={t(`${kind}.title`)} />}>
      <PagedList
        query={members}
        getKey={getMemberId}
        renderItem={renderMember}
        header={hasMembers && <Text color="inkSoft">{t(`${kind}.intro`)}</Text>}
        empty={
          <EmptyState
            icon={icon}
            title={t(`${kind}.emptyTitle`)}
            message={t(`${kind}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
