import { XP_RULES, type Title, type XpReason } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel, Scroll, Tag, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { TITLE_ICONS } from './Medal';
import { REASON_ICONS, signedXp } from './words';

const REASONS = Object.keys(XP_RULES.awards) as XpReason[];

/** How XP is earned and where the titles lie, straight from the rules. */
export function XpGuide({ held }: { held: Title }): ReactElement {
  const { t } = useTranslation('xp');
  return (
    <Scroll>
      <Panel rows title={t('guide.earning')}>
        {REASONS.map((reason) => (
          <ItemRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`guide.${reason}`)}
            detail={t(`guide.${reason}Hint`, { cap: XP_RULES.dailyPingCap, stars: XP_RULES.goodRatingStars })}
            trailing={<Text medium>{signedXp(XP_RULES.awards[reason])}</Text>}
          />
        ))}
      </Panel>
      <Panel rows title={t('guide.titles')}>
        {XP_RULES.titles.map(({ name, from }) => (
          <ItemRow
            key={name}
            icon={TITLE_ICONS[name]}
            title={t(`titles.${name}`)}
            detail={t('guide.from', { xp: formatCount(from) })}
            trailing={name === held && <Tag tone="accent" label={t('guide.yours')} />}
          />
        ))}
      </Panel>
    </Scroll>
  );
}
