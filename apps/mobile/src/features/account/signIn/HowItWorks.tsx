import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel } from '../../../components/ui/basics';

const STEPS = [
  { key: 'ping', icon: 'radio-outline' },
  { key: 'answer', icon: 'pricetag-outline' },
  { key: 'walk', icon: 'navigate-outline' },
] as const;

/** For someone who has just scanned a poster, and has yet to learn why to give their email. */
export function HowItWorks(): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'how' });
  return (
    <Panel rows title={t('title')}>
      {STEPS.map(({ key, icon }) => (
        <ItemRow key={key} icon={icon} title={t(key)} detail={t(`${key}Detail`)} />
      ))}
    </Panel>
  );
}
