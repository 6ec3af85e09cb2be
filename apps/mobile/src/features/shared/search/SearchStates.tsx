import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, CardBacks, LoadFailed, Notice, Stack, Text } from '../../../components/ui';
import { gradeLabel } from '../../../lib/cardLabel';
import { space } from '../../../theme';
import type { CardSearchState } from './useCardSearch';

interface Props {
  search: CardSearchState;
  onDescribe: () => void;
}

export function SearchHint({ search }: { search: CardSearchState }): ReactElement {
  const { t } = useTranslation('search');
  const { category } = search;
  const text = t(`examples.${category ?? 'all'}`);
  return (
    <EmptyView icon="search" title={t('start.title')} hint={t('start.hint')}>
      <Button kind="quiet" label={t('start.example', { text })} onPress={() => search.run({ text, category })} />
    </EmptyView>
  );
}

/** What a search with no rows shows: that it is loading, that it failed, or that nothing fits. */
export function NoRows({ search, onDescribe }: Props): ReactElement {
  const { t } = useTranslation('search');
  if (search.status === 'loading') return <CardBacks />;
  if (search.status === 'failed') return <LoadFailed error={search.problem} onRetry={search.retry} />;
  return (
    <EmptyView icon="search" title={t('none.title')} hint={t('none.hint')}>
      <Button label={t('describe.open')} onPress={onDescribe} />
      {search.category && <Button kind="quiet" label={t('searchAll')} onPress={() => search.setCategory(null)} />}
    </EmptyView>
  );
}

export function AskedGrade({ search: { grade } }: Pick<Props, 'search'>): ReactNode {
  const { t } = useTranslation('search');
  if (!grade) return null;
  return (
    <Stack style={{ paddingBottom: space.md }}>
      <Notice tone="accent" icon="ribbon-outline" message={t('graded', { grade: gradeLabel(grade) })} />
    </Stack>
  );
}

export function AboveRows({ search, onDescribe }: Props): ReactNode {
  const { t } = useTranslation('search');
  if (!search.approximate) return null;
  return (
    <Stack style={{ paddingBottom: space.md }}>
      <Notice tone="accent" message={t('approximate')}>
        <Button kind="secondary" size="small" label={t('describe.instead')} onPress={onDescribe} />
      </Notice>
    </Stack>
  );
}

export function BelowRows({ search, onDescribe }: Props): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Stack gap="sm" style={{ paddingTop: space.xs }}>
      <Notice message={search.problem?.message} />
      {search.loadMore && <Button kind="secondary" label={t('more')} busy={search.busy} onPress={search.loadMore} />}
      <Text size="detail" tone="soft" centered>
        {t('describe.prompt')}
      </Text>
      <Button kind="quiet" icon="create-outline" label={t('describe.open')} onPress={onDescribe} />
    </Stack>
  );
}
