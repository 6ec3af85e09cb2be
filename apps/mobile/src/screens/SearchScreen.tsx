import type { Attendance, FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, Button, NavyHeader, Page, Sheet } from '../components/ui';
import { DescribeCard } from '../features/shared/search/DescribeCard';
import { CategoryRow, QueryField } from '../features/shared/search/SearchControls';
import { SearchResults } from '../features/shared/search/SearchResults';
import { useCardSearch } from '../features/shared/search/useCardSearch';
import { useDescription } from '../features/shared/search/useDescription';
import { useOpenCard } from '../features/shared/search/useOpenCard';
import { useAttendance } from '../hooks/session';
import { goTo } from '../lib/navigate';
import { space } from '../theme';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const attendance = useAttendance();
  if (attendance) return <SearchAtShow key={attendance.show.id} attendance={attendance} />;
  return (
    <Page title={t('title')}>
      <EmptyView icon="location-outline" title={t('notJoined.title')} hint={t('notJoined.hint')}>
        <Button label={t('notJoined.action')} onPress={() => goTo({ screen: 'ForYou' })} />
      </EmptyView>
    </Page>
  );
}

function SearchAtShow({ attendance }: { attendance: Attendance }): ReactElement {
  const { t } = useTranslation('search');
  const { show } = attendance;
  const search = useCardSearch(show.id);
  const openCard = useOpenCard(attendance);
  const description = useDescription(show.id, search, pick);

  function pick(card: FoundCard, words = search.text, anyPrinting = false): void {
    search.remember();
    openCard(card, words, anyPrinting);
  }

  const header = (
    <NavyHeader compact kicker={show.name} headline={t('headline')}>
      <QueryField search={search} />
    </NavyHeader>
  );
  return (
    <Page scroll={false} header={header}>
      <View style={styles.categories}>
        <CategoryRow search={search} />
      </View>
      <SearchResults
        search={search}
        onPick={pick}
        onPickAny={(card) => pick(card, search.text, true)}
        onDescribe={description.open}
      />
      <Sheet visible={description.isOpen} title={t('describe.open')} onClose={description.close}>
        <DescribeCard {...description} />
      </Sheet>
    </Page>
  );
}

const styles = StyleSheet.create({ categories: { paddingTop: space.sm, paddingHorizontal: space.gutter } });
