import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { Banner } from '../../components/states/Banner';
import { RefusalBanner } from './RefusalBanner';
import { NoticeBanners } from './StatusBanners';

interface RecordFormScreenProps {
  title: string;
  subtitle?: string;
  /** The result of useRecordForm. */
  state: { recordId: string; error: string | null; wasRestored: boolean; discardDraft: () => void };
  headerAction?: ReactNode;
  primaryButton: ReactNode;
  secondaryButton?: ReactNode;
  children: ReactNode;
}

export function RecordFormScreen({
  title,
  subtitle,
  state,
  headerAction,
  primaryButton,
  secondaryButton,
  children,
}: RecordFormScreenProps) {
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={subtitle} action={headerAction} />}
      footer={
        <>
          <RefusalBanner recordId={state.recordId} localError={state.error} />
          <ButtonRow>
            {secondaryButton}
            {primaryButton}
          </ButtonRow>
        </>
      }
    >
      <NoticeBanners recordId={state.recordId} />
      {state.wasRestored && (
        <Banner
          tone="accent"
          icon="create-outline"
          title="Here is what you typed last time"
          message="It hasn’t been saved yet."
        >
          <Button label="Discard it" onPress={state.discardDraft} />
        </Banner>
      )}
      {children}
    </ScrollScreen>
  );
}
