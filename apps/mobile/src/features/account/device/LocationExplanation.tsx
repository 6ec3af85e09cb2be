import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { explanationAnswered, selectDevice } from '../../../store/device';

/** Says what location is for, before the system asks. */
export function LocationExplanation(): ReactElement {
  const { t } = useTranslation('device');
  const dispatch = useAppDispatch();
  return (
    <AskSheet
      visible={useAppSelector((state) => selectDevice(state).explainingLocation)}
      kind="primary"
      title={t('location.title')}
      body={t('location.body')}
      confirmLabel={t('location.allow')}
      cancelLabel={t('location.decline')}
      onConfirm={() => dispatch(explanationAnswered(true))}
      onClose={() => dispatch(explanationAnswered(false))}
    />
  );
}
