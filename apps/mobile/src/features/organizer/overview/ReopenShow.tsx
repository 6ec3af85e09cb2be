import type { OwnShow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, ItemRow, Panel } from '../../../components/ui';
import { useShowClock } from '../../../hooks/shows';
import { formatDayAndTime } from '../../../lib/format';
import { useReopenShowMutation } from '../../../store/endpoints/shows';

export function ReopenShow({ show }: { show: OwnShow }): ReactElement | null {
  const { t } = useTranslation('organizer', { keyPrefix: 'overview' });
  const [asking, setAsking] = useState(false);
  const [reopenShow] = useReopenShowMutation();
  const now = useShowClock();
  if (now >= show.endsAt) return null;
  const time = formatDayAndTime(show.endsAt, show.timeZone);
  return (
    <Panel rows>
      <ItemRow icon="refresh" title={t('reopen')} detail={t('reopenHint', { time })} onPress={() => setAsking(true)} />
      <AskSheet
        visible={asking}
        kind="primary"
        title={t('reopenTitle', { show: show.name })}
        body={t('reopenBody')}
        confirmLabel={t('reopen')}
        onConfirm={() => reopenShow({ params: { id: show.id } }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </Panel>
  );
}
