import { rankFor, XP_RULES } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavyHeader } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { useXpStatusQuery } from '../../../store/endpoints/xp';
import { OwnProgress } from './OwnProgress';

const { dailyPingCap: cap } = XP_RULES;

export function XpHeader({ xp }: { xp: number }): ReactElement {
  const { t } = useTranslation('xp');
  // Nothing announces midnight, when today's figure starts again.
  const today = useXpStatusQuery().data?.pingXpToday;
  const rank = rankFor(xp);
  return (
    <NavyHeader
      back
      compact
      kicker={t('screen')}
      headline={t(`titles.${rank.title}`)}
      subline={today !== undefined && today >= cap ? t('capReached', { cap }) : undefined}
      figures={[
        { label: t('figures.level'), value: rank.level },
        { label: t('figures.xp'), value: formatCount(xp) },
        { label: t('figures.today'), value: `${today ?? '–'} / ${cap}` },
      ]}
    >
      <OwnProgress onNavy rank={rank} />
    </NavyHeader>
  );
}
