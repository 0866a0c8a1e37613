import { Keyboard, ScrollView } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button, ButtonRow } from '../Button';
import { removeLayer, upsertLayer, useOverlayLayers } from './overlayStore';
import { SlideIn } from './SlideIn';

const LAYER_ID = 'confirmation';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const styles = useStyles();
  return (
    <SlideIn style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="soft">{message}</AppText>
        <ButtonRow>
          <Button label={cancelLabel} onPress={() => onAnswer(false)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </ScrollView>
    </SlideIn>
  );
}

/** Resolves to false if the user cancels or dismisses the dialog. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function handleAnswer(isConfirmed: boolean): void {
      removeLayer(LAYER_ID);
      resolve(isConfirmed);
    }
    const content = <ConfirmationDialog {...confirmation} onAnswer={handleAnswer} />;
    upsertLayer({ id: LAYER_ID, label: confirmation.title, content, onClose: () => handleAnswer(false) });
  });
}

/** Answers the open confirmation, if there is one, with false. */
export function cancelConfirmation(): void {
  useOverlayLayers
    .getState()
    .find(({ id }) => id === LAYER_ID)
    ?.onClose();
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: '90%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '90%',
    margin: 'auto',
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
