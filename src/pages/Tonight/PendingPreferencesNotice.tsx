import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDirtyPreferences } from '@/store/preferences/slice';
import { selectRefreshErrorCode } from '@/store/sync/slice';

const SELECTION_FIELDS = [
  'subscribedProviderIds',
  'maxRuntimeMinutes',
  'maxCertification',
] as const;

/** Only the server can rebuild a set, so offline the four films may not fit a changed filter. */
export function PendingPreferencesNotice() {
  const dirtyPreferences = useAppSelector(selectDirtyPreferences);
  const hasSyncFailed = useAppSelector(selectRefreshErrorCode) !== null;
  if (!hasSyncFailed || !SELECTION_FIELDS.some(field => field in dirtyPreferences)) {
    return null;
  }
  return <Notice icon="wifi-off" message="Your new settings apply once you're online." />;
}
