import type { IsoTime } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Notice, Text } from '../../../components/ui';
import { formatDayAndTime } from '../../../lib/format';
import { toProblem } from '../../../lib/problem';

interface Props {
  time: IsoTime;
  query: { isFetching: boolean; error?: unknown; refetch: () => unknown };
}

/** When figures that do not follow the show by themselves were read, and the way to read them again. */
export function AsOf({ time, query }: Props): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <Inline spread wrap>
        <Text size="detail" tone="soft">
          {t('asOf', { time: formatDayAndTime(time) })}
        </Text>
        <Button
          kind="quiet"
          size="small"
          icon="refresh"
          label={t('refresh')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      </Inline>
      {!!query.error && !query.isFetching && <Notice message={toProblem(query.error).message} />}
    </>
  );
}
