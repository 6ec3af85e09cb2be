import { PLAIN_TERMS } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/ui';
import { useAddWant } from './useAddWant';
import { WantEditor } from './WantEditor';

const BLANK = { ...PLAIN_TERMS, card: null, maxPrice: null };

export function AddWantSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('wants');
  const addWant = useAddWant();
  return (
    <Sheet visible={visible} title={t('add.card')} onClose={onClose}>
      <WantEditor want={BLANK} saveLabel={t('add.toList')} onSave={(want) => addWant(want).then(onClose)} />
    </Sheet>
  );
}
