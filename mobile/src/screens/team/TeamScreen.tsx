import type { TeamMember } from '@prelude/domain/access/accessSchemas';
import { describeAssignment, ROLES } from '@prelude/domain/access/roles';
import { normalizeForSearch, searchByText } from '@prelude/domain/text/search';
import { formatCount, joinDetails } from '@prelude/domain/text/wording';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { ErrorBanner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Avatar } from '../../components/Tile';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { fetchTeam } from '../../services/wards/team';
import { InviteSheet } from './InviteSheet';
import { PendingInvites, RemovedFollowers } from './TeamLists';
import { TeamMemberSheet } from './TeamMemberSheet';

function sortLeadersFirst(members: readonly TeamMember[]) {
  return members
    .map((member) => ({ ...member, searchText: normalizeForSearch(`${member.displayName} ${member.email}`) }))
    .sort(
      (left, right) =>
        ROLES.indexOf(right.role) - ROLES.indexOf(left.role) || (left.searchText < right.searchText ? -1 : 1),
    );
}

export function TeamScreen() {
  const session = useSession();
  const { wardId, ward } = useWard();
  const { data: team, error, refetch } = useServerQuery(['team', wardId], () => fetchTeam(session, wardId));
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<TeamMember | 'invite' | null>(null);
  const members = useMemo(() => sortLeadersFirst(team?.members ?? []), [team]);

  function closeSheet(): void {
    setOpenSheet(null);
    void refetch();
  }

  return (
    <>
      <ListScreen
        header={
          <ScreenHeader
            title="Team"
            subtitle={joinDetails([ward.name, team && formatCount(members.length, 'follower')])}
            action={
              <IconButton
                label="Invite someone"
                icon="person-add-outline"
                variant="primary"
                onPress={() => setOpenSheet('invite')}
              />
            }
          />
        }
        layout="rows"
        entries={searchByText(members, query)}
        getKey={(member) => member.userId}
        renderEntry={(member) => (
          <ListRow
            leading={<Avatar name={member.displayName || member.email} />}
            caption={describeAssignment(member)}
            title={`${member.displayName || member.email}${member.userId === session.userId ? ' (you)' : ''}`}
            details={[member.email]}
            onPress={() => setOpenSheet(member)}
          />
        )}
        endContent={team && <RemovedFollowers followers={team.removedFollowers} onChanged={refetch} />}
        onRefresh={refetch}
        emptyContent={
          team ? (
            <MessageCard
              icon="search-outline"
              title="No one matches"
              message="If they don’t follow the ward yet, invite them by email."
            />
          ) : (
            <QueryFallback subject="the team" error={error} onRetry={refetch} />
          )
        }
      >
        {team && (
          <>
            <ErrorBanner message={error} />
            {members.length === 1 && team.invites.length === 0 && (
              <MessageCard
                icon="people-outline"
                title="It’s just you so far"
                message="Invite an editor to help with the program, or another admin to share or take over the ward."
              >
                <Button label="Invite by email" variant="primary" onPress={() => setOpenSheet('invite')} />
              </MessageCard>
            )}
            <PendingInvites invites={team.invites} onChanged={refetch} />
            <SectionHeading title="Leaders and followers" />
            <AppText variant="detail">Choose someone to change their role or make them an admin.</AppText>
            <SearchField label="Search by name or email" value={query} onChangeText={setQuery} />
          </>
        )}
      </ListScreen>
      {openSheet === 'invite' ? (
        <InviteSheet onClose={closeSheet} />
      ) : (
        openSheet && <TeamMemberSheet member={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}
