import { rankFor } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Panel, Text, Stack } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { formatCount } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { Medal } from './Medal';
import { OwnProgress } from './OwnProgress';

/** Level, title and progress, leading to the XP screen. */
export function XpSummary(): ReactElement {
  const { t } = useTranslation('xp');
  const me = useMe();
  const rank = rankFor(me.xp);
  const words = { level: rank.level, title: t(`titles.${rank.title}`), xp: formatCount(me.xp) };
  return (
    <Panel testID="xp-summary" onPress={() => goTo({ screen: 'Xp' })}>
      <Inline gap="md">
        <Medal title={rank.title} />
        <Stack gap="xs" grow>
          <Text size="heading">{words.title}</Text>
          <Text size="detail" tone="soft">{`${t('level', words)} · ${t('amount', words)}`}</Text>
        </Stack>
        <Icon name="chevron-forward" tone="soft" />
      </Inline>
      <OwnProgress rank={rank} />
    </Panel>
  );
}
