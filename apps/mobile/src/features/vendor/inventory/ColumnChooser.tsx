import { STOCK_COLUMNS, type ColumnUse, type FileLayout } from '@card-show/core';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Divider, ItemRow, Notice, Sheet, Stack, SwitchRow, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { previewAgain } from '../../../store/inventory/importing';
import type { ButtonLook } from './parts';

type Column = FileLayout['columns'][number];

const USUAL_USES = 10;

/** Warns that the column chosen for prices looks like something else. */
export function PriceWarning({ column }: { column: Column | undefined }): ReactElement {
  const { t } = useTranslation('inventory');
  const figure = column?.use === 'price' && column.figure;
  return (
    <Notice tone="caution" icon="alert-circle-outline" message={figure ? t(`columns.${figure}`, column) : undefined} />
  );
}

/** Lets the vendor say what each column holds, and reads the file again. Closing the sheet keeps what was chosen so far. */
export function ChooseColumnsButton({ layout, ...look }: ButtonLook & { layout: FileLayout }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [visible, setVisible] = useState(false);
  const [columns, setColumns] = useState(layout.columns);
  const [hasHeader, setHasHeader] = useState(layout.hasHeader);
  const [openAt, setOpenAt] = useState<number>();
  const hasName = columns.some(({ use }) => use === 'name');

  function choose(at: number, use: ColumnUse): void {
    const others = (column: Column): Column =>
      column.use === use && use !== 'builtIn' ? { ...column, use: 'unused' } : column;
    setColumns(columns.map((column, each) => (each === at ? { ...column, use } : others(column))));
    setOpenAt(undefined);
  }

  function readAgain(): void {
    const uses = columns.map(({ use }) => use).join();
    void dispatch(
      previewAgain({ sheet: layout.sheet ?? undefined, columns: uses, header: hasHeader ? undefined : 'none' }),
    );
  }

  return (
    <>
      <Button {...look} icon="grid-outline" label={t('columns.choose')} onPress={() => setVisible(true)} />
      <Sheet visible={visible} title={t('columns.choose')} onClose={() => setVisible(false)}>
        <Text size="detail" tone="soft">
          {t(hasHeader ? 'columns.hint' : 'columns.hintNoHeader')}
        </Text>
        <Stack gap="xs">
          <SwitchRow title={t('columns.hasHeader')} value={hasHeader} onChange={setHasHeader} />
          {columns.map((column, at) => {
            const { heading, samples, use } = column;
            if (
              hasHeader &&
              samples.length === 0 &&
              layout.columns[at]?.use === 'unused' &&
              (!heading || columns.length > STOCK_COLUMNS.length)
            )
              return null;
            const title = (hasHeader && heading) || t('columns.unnamed', { number: at + 1 });
            return (
              <Fragment key={at}>
                <Divider />
                <ItemRow
                  title={title}
                  detail={(hasHeader ? samples : [heading, ...samples.slice(0, 2)]).join(' · ')}
                  trailing={
                    <Text size="detail" medium tone={use === 'unused' ? 'soft' : 'accent'}>
                      {t(`columns.uses.${use}`)}
                    </Text>
                  }
                  onPress={() => setOpenAt(at === openAt ? undefined : at)}
                />
                {at === openAt && (
                  <Uses
                    title={title}
                    use={use}
                    builtIn={layout.columns[at]?.use === 'builtIn'}
                    onChoose={(chosen) => choose(at, chosen)}
                  />
                )}
                <PriceWarning column={column} />
              </Fragment>
            );
          })}
        </Stack>
        <Notice tone="caution" icon="alert-circle-outline" message={hasName ? undefined : t('columns.needsName')} />
        <Button label={t('columns.read')} disabled={!hasName || !online} onPress={readAgain} />
      </Sheet>
    </>
  );
}

function Uses(props: {
  title: string;
  use: ColumnUse;
  builtIn: boolean;
  onChoose(use: ColumnUse): void;
}): ReactElement {
  const { title, use, builtIn, onChoose } = props;
  const { t } = useTranslation('inventory');
  const [showsAll, setShowsAll] = useState(false);
  const uses = new Set<ColumnUse>([
    ...STOCK_COLUMNS.slice(0, showsAll ? undefined : USUAL_USES),
    builtIn ? 'builtIn' : use,
    use,
    'unused',
  ]);
  return (
    <>
      <ChoiceRow
        label={t('columns.holds', { title })}
        options={Array.from(uses, (value) => ({ value, label: t(`columns.uses.${value}`) }))}
        value={use}
        onChange={onChoose}
      />
      {!showsAll && <Button kind="quiet" size="small" label={t('columns.more')} onPress={() => setShowsAll(true)} />}
    </>
  );
}
