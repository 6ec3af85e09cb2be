import { MINUTE, type Sponsor } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, EmptyView, Button, Inline, Panel, QueryView, Tag, Text } from '../../components/ui';
import { useInView } from '../../hooks/inView';
import { formatDayAndTime } from '../../lib/format';
import { useNow } from '../../lib/useNow';
import { useAllSponsorsQuery, useRemoveSponsorMutation } from '../../store/endpoints/content';
import { sponsorPhase } from '../shared/sponsors/phase';
import { SponsorCard } from '../shared/sponsors/SponsorCard';
import { SponsorEditor } from './SponsorEditor';

const TONES = { scheduled: 'caution', showing: 'good', over: 'neutral' } as const;

export function SponsorManager(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'sponsors' });
  useInView('sponsors');
  const query = useAllSponsorsQuery();
  const [editing, setEditing] = useState<{ sponsor?: Sponsor }>();
  return (
    <>
      <Button icon="add" label={t('add')} onPress={() => setEditing({})} />
      <QueryView
        query={query}
        isEmpty={({ sponsors }) => sponsors.length === 0}
        empty={<EmptyView icon="images-outline" title={t('empty')} hint={t('emptyHint')} />}
      >
        {({ sponsors }) =>
          sponsors.map((sponsor) => (
            <Placement key={sponsor.id} sponsor={sponsor} onEdit={() => setEditing({ sponsor })} />
          ))
        }
      </QueryView>
      {editing && <SponsorEditor sponsor={editing.sponsor} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function Placement({ sponsor, onEdit }: { sponsor: Sponsor; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('admin');
  const { id, kind, title, activeFrom, activeTo } = sponsor;
  const [removeSponsor] = useRemoveSponsorMutation();
  const [removing, setRemoving] = useState(false);
  const phase = sponsorPhase(sponsor, useNow(MINUTE));
  const button = (action: string, onPress: () => void): ReactElement => (
    <Button
      grow
      kind="secondary"
      size="small"
      label={action}
      spoken={t('spoken', { action, name: title })}
      onPress={onPress}
    />
  );
  return (
    <Panel testID="sponsor">
      <Inline wrap>
        <Tag tone="accent" label={t(`sponsors.kinds.${kind}`)} />
        <Tag tone={TONES[phase]} label={t(`sponsors.phase.${phase}`)} />
      </Inline>
      <SponsorCard sponsor={sponsor} />
      <Text size="detail" tone="soft">{`${formatDayAndTime(activeFrom)} – ${formatDayAndTime(activeTo)}`}</Text>
      <Inline>
        {button(t('sponsors.remove'), () => setRemoving(true))}
        {button(t('sponsors.editAction'), onEdit)}
      </Inline>
      <AskSheet
        visible={removing}
        title={t('sponsors.removeTitle', { title })}
        body={t('sponsors.removeBody')}
        confirmLabel={t('sponsors.remove')}
        onConfirm={() => removeSponsor({ params: { id } }).unwrap()}
        onClose={() => setRemoving(false)}
      />
    </Panel>
  );
}
