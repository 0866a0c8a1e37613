import { confirmAction } from '../../components/overlays/confirmAction';

export function confirmDiscard(kind: 'program' | 'template'): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: `The ${kind} goes back to how it was last saved.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
