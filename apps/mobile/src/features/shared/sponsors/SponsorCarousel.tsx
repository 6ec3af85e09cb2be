import type { Sponsor } from '@card-show/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton, Inline, Stack, Text, useGradually } from '../../../components/ui';
import { KEYBOARD_SCROLLABLE } from '../../../components/ui/Page';
import { useReducedMotion } from '../../../lib/useReducedMotion';
import { SponsorCard } from './SponsorCard';

/** One banner at a time. It moves only when the person moves it. */
export function SponsorCarousel({ sponsors }: { sponsors: Sponsor[] }): ReactElement {
  const { t } = useTranslation('content');
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const drawn = useGradually(sponsors);
  const at = Math.max(0, Math.min(page, sponsors.length - 1));
  const turn = (by: number): void =>
    scroller.current?.scrollTo({ x: ((at + by + sponsors.length) % sponsors.length) * width, animated });

  return (
    // A hidden tab measures zero in a browser.
    <Stack gap="xs" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Inline spread wrap>
        <Text role="heading" aria-level={2} size="heading">
          {t('sponsors')}
        </Text>
        {sponsors.length > 1 && (
          <Inline gap="xs">
            <IconButton icon="chevron-back" label={t('previous')} onPress={() => turn(-1)} />
            <Text size="detail" tone="soft">
              {t('position', { at: at + 1, of: sponsors.length })}
            </Text>
            <IconButton icon="chevron-forward" label={t('next')} onPress={() => turn(1)} />
          </Inline>
        )}
      </Inline>
      {width > 0 && (
        <ScrollView
          {...KEYBOARD_SCROLLABLE}
          ref={scroller}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {drawn.map((sponsor) => (
            <View key={sponsor.id} style={{ width }}>
              <SponsorCard sponsor={sponsor} />
            </View>
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}
