import type { Show, ShowPhase } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Panel, Stack, Tag, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import type { Tone } from '../../../theme';
import { showDates } from './showWords';

export const PHASE_TONES: Record<ShowPhase, Tone> = {
  draft: 'caution',
  upcoming: 'accent',
  live: 'good',
  ended: 'neutral',
};

interface Props {
  show: Show;
  phase: ShowPhase;
  /** Beside the phase: a distance, or the show's code. */
  note?: string;
  onPress: (show: Show) => unknown;
}

export const ShowCard = memo(function ShowCard({ show, phase, note, onPress }: Props): ReactElement {
  const { t } = useTranslation('shows');
  return (
    <Panel onPress={() => onPress(show)} testID="show-card">
      <Inline>
        <Stack gap="xs" grow>
          <Text medium>{show.name}</Text>
          <Text size="detail" tone="soft">
            {joinFacts(showDates(show), show.venue)}
          </Text>
          <Inline wrap>
            <Tag label={t(`phase.${phase}`)} tone={PHASE_TONES[phase]} />
            {!!note && (
              <Text size="detail" tone="soft">
                {note}
              </Text>
            )}
          </Inline>
        </Stack>
        <Icon name="chevron-forward" tone="soft" />
      </Inline>
    </Panel>
  );
});
