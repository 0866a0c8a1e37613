import { buildMailtoUrl } from '@prelude/domain/contact/links';
import { getCallableNumber } from '@prelude/domain/missionaries/missionaryContact';
import type { Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkActions } from '../../hooks/useLinkActions';
import type { Local } from '../../services/queue/localRecords';
import { spacing } from '../../theme/tokens';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { LinkedText } from '../LinkedText';
import { ListRow } from '../ListRow';
import { getPendingBadge } from '../pendingBadge';
import { Avatar } from '../Tile';
import { ServiceProgress } from './ServiceProgress';

interface MissionaryCardProps {
  missionary: Local<Missionary>;
  today: string;
  linkActions: LinkActions;
  onOpen: (missionaryId: string) => void;
}

export const MissionaryCard = memo(function MissionaryCard({
  missionary,
  today,
  linkActions,
  onOpen,
}: MissionaryCardProps) {
  const { id, name, mission, writeNote, email, mailingAddress } = missionary;
  const { openUrl, copyText } = linkActions;
  const phoneNumber = getCallableNumber(missionary);
  return (
    <Card>
      <View style={styles.heading}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          details={[mission]}
          badge={getPendingBadge(missionary)}
          onPress={() => onOpen(id)}
        />
      </View>
      <ServiceProgress missionary={missionary} today={today} dateStyle="shortMonthYear" />
      {writeNote !== '' && <LinkedText text={writeNote} onOpenUrl={openUrl} />}
      {(email ?? mailingAddress ?? phoneNumber) !== null && (
        <ButtonRow>
          {email !== null && (
            <Button
              label="Email"
              accessibleName={`Email ${name}`}
              icon="mail-outline"
              onPress={() => openUrl(buildMailtoUrl(email))}
            />
          )}
          {mailingAddress !== null && (
            <Button
              label="Address"
              accessibleName={`Copy the address of ${name}`}
              icon="copy-outline"
              onPress={() => copyText(mailingAddress, 'Address copied')}
            />
          )}
          {phoneNumber !== null && (
            <Button
              label="Call"
              accessibleName={`Call ${name}`}
              icon="call-outline"
              onPress={() => openUrl(`tel:${phoneNumber}`)}
            />
          )}
          {phoneNumber !== null && (
            <Button
              label="Text"
              accessibleName={`Text ${name}`}
              icon="chatbubble-outline"
              onPress={() => openUrl(`sms:${phoneNumber}`)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ heading: { marginVertical: -spacing.sm } });
