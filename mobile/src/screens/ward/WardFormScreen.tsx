import type { WardSettings } from '@prelude/domain/wards/wardSchemas';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { confirmAction } from '../../components/overlays/confirmAction';
import { ErrorBanner } from '../../components/states/Banner';
import { useFormAction } from '../../hooks/useFormAction';
import { useRootNavigation } from '../../navigation/routes';
import { WardFields } from './WardFields';
import { useWardForm } from './wardForm';

const LEAVE_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'What you changed here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface WardFormScreenProps {
  title: string;
  submitLabel: string;
  initialSettings: WardSettings;
  onSubmit: (settings: WardSettings) => Promise<void>;
  children?: ReactNode;
}

export function WardFormScreen({
  title,
  submitLabel,
  initialSettings,
  onSubmit,
  children,
}: WardFormScreenProps) {
  const navigation = useRootNavigation();
  const form = useWardForm(initialSettings);
  const { submitForm, isBusy, error } = useFormAction(form, onSubmit);

  usePreventRemove(form.formState.isDirty && !isBusy, ({ data }) => {
    void confirmAction(LEAVE_CONFIRMATION).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorBanner message={error} />
          <Button label={submitLabel} variant="primary" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <WardFields form={form} />
      {children}
    </ScrollScreen>
  );
}
