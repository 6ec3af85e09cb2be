import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Beside, IconButton, Inline, Panel, Text } from '../../../components/ui';
import { useIsStaff } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { listsChecked } from '../../../store/autoAnswer/slice';
import { selectStock } from '../../../store/inventory/selectors';
import { isOnTheWay, selectIncomingPings, selectVendorShowId } from '../../../store/pings/incomingSelectors';
import { space } from '../../../theme';
import { ListsButton } from '../inventory/Lists';

/** On entering a new show: which lists are on. Where nothing is at stake, it gives its room to the pings. */
export function ListsAtShow(): ReactElement | null {
  const { t } = useTranslation('offers');
  const dispatch = useAppDispatch();
  const showId = useAppSelector(selectVendorShowId);
  const lists = useAppSelector(selectStock) ?? [];
  const { settings, listsCheckedAt } = useAppSelector((state) => state.autoAnswer);
  const isQuiet = useAppSelector((state) => selectIncomingPings(state).length === 0);
  const hasVisitor = useAppSelector((state) => selectIncomingPings(state).some(isOnTheWay));
  const matters = !hasVisitor && (settings?.on || lists.length > 1 || lists.some(({ atShow }) => !atShow));
  if (useIsStaff() || !showId || listsCheckedAt === showId || lists.length === 0 || !(matters || isQuiet)) return null;

  const named = (atShow: boolean): string =>
    lists.flatMap((list) => (list.atShow === atShow ? list.name : [])).join(', ');
  const controls = (
    <Inline gap="xs">
      <ListsButton kind="quiet" size="small" lists={lists} />
      <IconButton
        icon="checkmark"
        tone="accent"
        label={t('lists.confirm')}
        onPress={() => dispatch(listsChecked(showId))}
      />
    </Inline>
  );
  return (
    <Panel style={styles.panel}>
      <Beside aside={controls}>
        <Text size="detail" medium>
          {t('lists.title')}
        </Text>
        {!!named(true) && <Text size="detail">{t('lists.on', { names: named(true) })}</Text>}
        {!!named(false) && (
          <Text size="detail" tone="soft">
            {t('lists.atHome', { names: named(false) })}
          </Text>
        )}
      </Beside>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // It reaches into the list's gap, so that six rows fit under it.
  panel: { marginBottom: -space.sm, paddingVertical: 0, paddingRight: 0 },
});
