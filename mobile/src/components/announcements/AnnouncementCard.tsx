import { listAudienceLabels } from '@prelude/domain/announcements/audience';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';
import { Card } from '../Card';
import { LinkedText } from '../LinkedText';
import { Column, Row } from '../Stack';
import { AnnouncementFacts, type AnnouncementFactsProps } from './AnnouncementFacts';

interface AnnouncementCardProps extends AnnouncementFactsProps {
  badge?: BadgeProps | null;
  /** An icon button in the top corner. */
  action?: ReactNode;
  children?: ReactNode;
}

export function AnnouncementCard({ badge, action, children, ...factsProps }: AnnouncementCardProps) {
  const { announcement, onOpenUrl } = factsProps;
  return (
    <Card>
      <Row>
        <Row gap="xs" wraps fills>
          {listAudienceLabels(announcement).map((label) => (
            <Badge key={label} label={label} />
          ))}
          {badge && <Badge {...badge} />}
        </Row>
        {Boolean(action) && <View style={styles.action}>{action}</View>}
      </Row>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {announcement.title}
        </AppText>
        {announcement.body !== '' && <LinkedText text={announcement.body} onOpenUrl={onOpenUrl} />}
      </Column>
      <AnnouncementFacts {...factsProps} />
      {announcement.authorName !== '' && (
        <AppText variant="caption" color="soft">
          From {announcement.authorName}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { margin: -spacing.sm } });
