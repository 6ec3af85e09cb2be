import { endsByItselfAt, showPhase, type OwnShow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, ItemRow, Panel } from '../../../components/ui';
import { useShowClock } from '../../../hooks/shows';
import { formatDayAndTime } from '../../../lib/format';
import { useEndShowMutation } from '../../../store/endpoints/shows';

export function EndShow({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'overview' });
  const [asking, setAsking] = useState(false);
  const [endShow] = useEndShowMutation();
  const verb = show.status === 'draft' ? 'cancel' : 'end';
  const isUpcoming = showPhase(show, useShowClock()) === 'upcoming';
  const time = formatDayAndTime(endsByItselfAt(show), show.timeZone);
  return (
    <Panel rows>
      <ItemRow
        danger
        icon="stop-circle-outline"
        title={t(verb)}
        detail={verb === 'end' ? t('endHint', { time }) : undefined}
        onPress={() => setAsking(true)}
      />
      <AskSheet
        visible={asking}
        title={t(`${verb}Title`, { show: show.name })}
        body={t(isUpcoming ? 'upcomingBody' : `${verb}Body`)}
        confirmLabel={t(verb)}
        cancelLabel={t('keep')}
        onConfirm={() => endShow({ params: { id: show.id } }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </Panel>
  );
}
