import { buildMailtoUrl } from '@prelude/domain/contact/links';
import { getCallableNumber } from '@prelude/domain/missionaries/missionaryContact';
import type { Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { hasReturned } from '@prelude/domain/missionaries/returnedMissionary';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinkedText } from '../../components/LinkedText';
import { Banner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useWard } from '../../hooks/useWard';

export function ContactCards({ missionary }: { missionary: Missionary }) {
  const { today } = useWard();
  const { openUrl, copyText, shareText } = useLinkActions();
  const { writeNote, email, mailingAddress, phone } = missionary;
  const phoneNumber = getCallableNumber(missionary);
  const isReturned = hasReturned(missionary, today);

  if (!writeNote && !email && !mailingAddress && !phone) {
    return isReturned ? (
      <MessageCard
        icon="heart-outline"
        title="Thank you for serving"
        message="Contact details aren’t shown once a mission has ended."
      />
    ) : (
      <MessageCard
        icon="mail-outline"
        title="No contact details yet"
        message="Ask the family or a ward leader how to write."
      />
    );
  }

  return (
    <>
      {isReturned && (
        <Banner tone="accent" icon="lock-closed-outline" title="Only editors can see these details now." />
      )}
      {writeNote !== '' && (
        <Card title="How to write">
          <LinkedText text={writeNote} onOpenUrl={openUrl} />
        </Card>
      )}
      {email !== null && (
        <Card title="Email address">
          <AppText selectable>{email}</AppText>
          <ButtonRow>
            <Button
              label="Email"
              variant="primary"
              icon="mail-outline"
              onPress={() => openUrl(buildMailtoUrl(email))}
            />
            <Button
              label="Copy"
              accessibleName="Copy the email address"
              icon="copy-outline"
              onPress={() => copyText(email, 'Email address copied')}
            />
          </ButtonRow>
        </Card>
      )}
      {phone !== null && (
        <Card title="Phone">
          <AppText selectable>{phone}</AppText>
          {phoneNumber !== null && (
            <ButtonRow>
              <Button
                label="Call"
                variant="primary"
                icon="call-outline"
                onPress={() => openUrl(`tel:${phoneNumber}`)}
              />
              <Button label="Text" icon="chatbubble-outline" onPress={() => openUrl(`sms:${phoneNumber}`)} />
            </ButtonRow>
          )}
        </Card>
      )}
      {mailingAddress !== null && (
        <Card title="Mailing address">
          <AppText selectable>{mailingAddress}</AppText>
          <ButtonRow>
            <Button
              label="Copy"
              accessibleName="Copy the mailing address"
              icon="copy-outline"
              onPress={() => copyText(mailingAddress, 'Address copied')}
            />
            <Button
              label="Share"
              accessibleName="Share the mailing address"
              icon="share-outline"
              onPress={() => shareText(mailingAddress)}
            />
          </ButtonRow>
        </Card>
      )}
    </>
  );
}
