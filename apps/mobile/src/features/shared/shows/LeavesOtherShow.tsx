import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';

/** A person attends one show at a time, and should know before joining a second. */
export function LeavesOtherShow({ showId }: { showId: string }): ReactElement | null {
  const { t } = useTranslation('shows');
  const current = useAttendance()?.show;
  if (!current || current.id === showId) return null;
  return <Notice tone="caution" icon="exit-outline" message={t('joining.leaves', { show: current.name })} />;
}
