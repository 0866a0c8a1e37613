import type { ReactNode } from 'react';
import { useGoBack } from '../../navigation/useGoBack';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A top-level screen shows its icon. Without one, the header shows a Back button. */
  icon?: IconName;
  action?: ReactNode;
}

function BackButton() {
  return <IconButton label="Back" icon="chevron-back" onPress={useGoBack()} />;
}

export function ScreenHeader({ title, subtitle, icon, action }: ScreenHeaderProps) {
  const { isCompact } = useTheme();
  return (
    <Row>
      {icon ? !isCompact && <Icon name={icon} color="text" /> : <BackButton />}
      <Column gap="none" fills>
        <AppText
          variant={isCompact ? 'badge' : icon ? 'title' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant={isCompact ? 'tab' : 'detail'} color="soft" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {action}
    </Row>
  );
}
