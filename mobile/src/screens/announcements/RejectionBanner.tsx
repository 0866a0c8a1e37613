import { Banner } from '../../components/states/Banner';

export function RejectionBanner({ reason }: { reason: string | null | undefined }) {
  return reason ? (
    <Banner tone="warning" icon="chatbubble-outline" title="The editor’s reason" message={reason} />
  ) : null;
}
