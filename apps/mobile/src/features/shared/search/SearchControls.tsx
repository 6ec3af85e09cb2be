import { categories, MAX_QUERY_LENGTH } from '@card-show/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type TextInput } from 'react-native';

import { ChoiceRow, IconButton, TextField } from '../../../components/ui';
import { categoryLabel } from '../../../lib/cardLabel';
import { colors } from '../../../theme';
import type { CardSearchState } from './useCardSearch';

export const categoryOptions = categories.map((value) => ({ value, label: categoryLabel(value) }));

export function QueryField({ search, autoFocus }: { search: CardSearchState; autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation('search');
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    search.setText('');
    input.current?.focus();
  };
  return (
    <TextField
      ref={input}
      label={t('query')}
      hideLabel
      icon="search"
      placeholder={t('placeholder')}
      value={search.text}
      onChangeText={search.setText}
      onSubmitEditing={search.remember}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!search.text && (
          <>
            {search.busy && <ActivityIndicator aria-hidden color={colors.accent} />}
            <IconButton icon="close-circle" tone="soft" label={t('clearQuery')} onPress={clear} />
          </>
        )
      }
    />
  );
}

export function CategoryRow({ search }: { search: CardSearchState }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <ChoiceRow
      label={t('category')}
      hideLabel
      scroll
      options={[{ value: null, label: t('allCategories') }, ...categoryOptions]}
      value={search.category}
      onChange={search.setCategory}
    />
  );
}
