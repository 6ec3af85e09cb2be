import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The box that narrows a list. */
export function SearchField({ label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...{ label, value, onChangeText }}
      hideLabel
      placeholder={label}
      icon="search"
      maxLength={80}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!value && (
          <IconButton icon="close-circle" tone="soft" label={t('clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
