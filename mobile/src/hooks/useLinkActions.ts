import { isOpenableUrl } from '@prelude/domain/contact/links';
import { useMemo } from 'react';
import { showToast } from '../components/overlays/toasts';
import { useAdapters } from './useServices';

export interface LinkActions {
  openUrl: (url: string) => void;
  copyText: (text: string, confirmation: string) => void;
  shareText: (text: string) => void;
}

function showFailure(title: string): void {
  showToast({ icon: 'alert-circle-outline', title });
}

export function useLinkActions(): LinkActions {
  const { links, sharing } = useAdapters();
  return useMemo(
    () => ({
      openUrl(url) {
        if (isOpenableUrl(url))
          links.open(url).catch(() => showFailure('This device has no app to open that.'));
      },
      copyText(text, confirmation) {
        sharing.copyText(text).then(
          () => showToast({ title: confirmation }),
          () => showFailure('That couldn’t be copied.'),
        );
      },
      shareText(text) {
        sharing.shareText(text).then(
          (result) => result === 'copied' && showToast({ title: 'Copied, ready to paste' }),
          () => showFailure('That couldn’t be shared.'),
        );
      },
    }),
    [links, sharing],
  );
}
