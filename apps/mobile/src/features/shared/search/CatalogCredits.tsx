import type { Credit } from '@card-show/core';
import { openURL } from 'expo-linking';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel, QueryView, Sheet, showFailure, Stack, Text } from '../../../components/ui';
import { useCatalogCreditsQuery } from '../../../store/endpoints/catalog';

function CreditText({ text, links }: Credit): ReactElement {
  return (
    <>
      <Text size="detail" tone="soft" selectable>
        {text}
      </Text>
      {links.map(({ label, url }) => (
        <ItemRow key={url} icon="open-outline" title={label} onPress={() => openURL(url).catch(showFailure)} />
      ))}
    </>
  );
}

/** The credits that the server's card packs ask for. It draws nothing when they ask for none. */
export function CatalogCredits(): ReactNode {
  const { t } = useTranslation('search');
  const query = useCatalogCreditsQuery();
  const [reading, setReading] = useState<Credit>();
  return (
    <QueryView query={query} isEmpty={({ credits, notices }) => credits.length + notices.length === 0} empty={null}>
      {({ credits, notices }) => (
        <Panel title={t('credits.title')} gap="xs">
          {credits.map((credit) => (
            <Stack key={credit.text} gap="xs">
              <Text medium>{credit.title}</Text>
              <CreditText {...credit} />
            </Stack>
          ))}
          {notices.map((notice) => (
            <ItemRow
              key={notice.title}
              icon="document-text-outline"
              title={notice.title}
              detail={t('credits.notice')}
              onPress={() => setReading(notice)}
            />
          ))}
          <Sheet visible={!!reading} title={reading?.title ?? ''} onClose={() => setReading(undefined)}>
            {reading && <CreditText {...reading} />}
          </Sheet>
        </Panel>
      )}
    </QueryView>
  );
}
