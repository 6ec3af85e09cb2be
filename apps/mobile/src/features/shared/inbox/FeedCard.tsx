import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Panel, Stack, Tag, Text } from '../../../components/ui';
import { formatDayAndTime } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import type { FeedItem } from './feedItems';

const FROM_TOP = { alignItems: 'flex-start' } as const;

export function FeedCard({ item, fresh }: { item: Omit<FeedItem, 'id' | 'read'>; fresh?: boolean }): ReactElement {
  const { t } = useTranslation('inbox');
  const { icon, title, body, at, destination } = item;
  return (
    <Panel testID="message" onPress={destination && (() => goTo(destination))}>
      <Inline gap="md" style={FROM_TOP}>
        <Icon name={icon} tone="accent" />
        <Stack gap="xs" grow>
          <Text medium>{title}</Text>
          {!!body && <Text selectable={!destination}>{body}</Text>}
          <Inline wrap>
            <Text size="detail" tone="soft">
              {formatDayAndTime(at)}
            </Text>
            {fresh && <Tag tone="accent" label={t('new')} />}
          </Inline>
        </Stack>
        {destination && <Icon name="chevron-forward" tone="soft" />}
      </Inline>
    </Panel>
  );
}
