import { countCards, type WantLine, type WantPreview } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Icon,
  Inline,
  List,
  NavyHeader,
  Notice,
  Page,
  Panel,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { useAddWantsMutation } from '../../../store/endpoints/wants';
import { space, tones } from '../../../theme';
import { asDraft } from './useAddWant';
import { WantedCard } from './WantedCard';
import { WantEditor } from './WantEditor';

type Line = WantLine & { key: string };

/** Lines that need the collector come first, and keep their place once corrected. */
const unreadFirst = (lines: WantLine[]): Line[] =>
  lines.map((line, at) => ({ ...line, key: String(at) })).sort((a, b) => Number(!!a.card) - Number(!!b.card));

function PreviewLine({ line, onPress }: { line: Line; onPress: () => void }): ReactElement {
  const { t } = useTranslation('wants', { keyPrefix: 'preview' });
  const { card, text } = line;
  return (
    <Panel testID={card ? 'read-line' : 'unread-line'} style={[styles.line, !card && styles.unread]} onPress={onPress}>
      {card ? (
        <WantedCard want={{ ...line, card }}>
          <Text size="fine" tone="soft" numberOfLines={2}>
            {t('from', { text })}
          </Text>
        </WantedCard>
      ) : (
        <Inline gap="md">
          <Icon name="help-circle" size={28} tone="caution" />
          <Stack gap="xs" grow>
            <Text medium numberOfLines={3}>
              {text}
            </Text>
            <Text size="detail" tone="caution">
              {line.problem ?? t('unread')}
            </Text>
          </Stack>
        </Inline>
      )}
    </Panel>
  );
}

function Skipped({ lines }: { lines: string[] }): ReactElement {
  const { t } = useTranslation('wants');
  return (
    <Stack gap="xs" style={styles.skipped}>
      <Text size="detail" medium>
        {t('preview.skipped')}
      </Text>
      <Text size="detail" tone="soft">
        {lines.join('\n')}
      </Text>
    </Stack>
  );
}

interface Props {
  preview: WantPreview;
  onStartAgain: () => void;
  /** The cards are on the list. Lines that were not read stay on screen until `onDone`. */
  onAdded: () => void;
  onDone: () => void;
}

/** What each line became, to be corrected before it is added. */
export function ListPreview({ preview, onStartAgain, onAdded, onDone }: Props): ReactElement {
  const { t } = useTranslation('wants');
  const [addWants] = useAddWantsMutation();
  const [lines, setLines] = useState(() => unreadFirst(preview.lines));
  const [opened, setOpened] = useState<Line>();
  const [hasAdded, setHasAdded] = useState(false);
  const wants = lines.flatMap(({ card, ...line }) => (card ? asDraft({ ...line, card }) : []));
  const unread = lines.filter(({ card }) => !card);

  const add = useTask(
    async () => {
      await addWants({ body: { wants } }).unwrap();
      showToast(t('preview.added', { count: countCards(wants) }), { tone: 'good' });
      if (unread.length === 0) return onDone();
      setLines(unread);
      setHasAdded(true);
      onAdded();
    },
    { inline: true },
  );

  function replaceOpened(...corrected: Line[]): void {
    setLines(lines.flatMap((line) => (line === opened ? corrected : line)));
    setOpened(undefined);
  }

  const headline = t(hasAdded ? 'preview.left' : 'preview.found', { found: wants.length, count: lines.length });
  const footer = (
    <>
      <Notice message={add.problem?.message} />
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t(hasAdded ? 'preview.done' : 'preview.back')}
          onPress={hasAdded ? onDone : onStartAgain}
        />
        {wants.length > 0 && (
          <Button grow label={t('preview.add', { count: countCards(wants) })} busy={add.busy} onPress={add.run} />
        )}
      </Inline>
    </>
  );
  return (
    <Page
      scroll={false}
      header={<NavyHeader back compact kicker={t('preview.title')} headline={headline} subline={t('preview.hint')} />}
      footer={footer}
    >
      <List
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ card }) => (card ? 'read' : 'unread')}
        renderItem={({ item }) => <PreviewLine line={item} onPress={() => setOpened(item)} />}
        ListFooterComponent={preview.skipped.length > 0 ? <Skipped lines={preview.skipped} /> : null}
      />
      {opened && (
        <Sheet visible title={t(opened.card ? 'form.title' : 'preview.findTitle')} onClose={() => setOpened(undefined)}>
          <WantEditor
            want={opened}
            words={opened.words}
            saveLabel={t('form.save')}
            onSave={(want) => replaceOpened({ ...opened, ...want })}
          >
            <Button kind="quiet" label={t('form.leaveOut')} onPress={() => replaceOpened()} />
          </WantEditor>
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { padding: space.md },
  unread: { borderColor: tones.caution.mark },
  skipped: { paddingTop: space.lg },
});
