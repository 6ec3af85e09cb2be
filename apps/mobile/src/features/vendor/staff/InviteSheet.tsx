import { STAFF_RULES, type StaffInvite, type StaffMember } from '@card-show/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, Notice, QrCode, QueryView, Sheet, Stack, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { formatDayAndTime } from '../../../lib/format';
import { shareLink } from '../../../services/share';
import { useInviteStaffMutation } from '../../../store/endpoints/staff';

interface Props {
  showId: string;
  staff: StaffMember[];
  onClose: () => void;
}

/** A code works once, so it gives way to the name of whoever has used it. */
export function InviteSheet({ showId, staff, onClose }: Props): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'invite' });
  const [invite, { data, error, isLoading }] = useInviteStaffMutation();
  /** The staff when the code on screen was asked for. Setting it asks for another. */
  const [before, setBefore] = useState(staff);
  useEffect(() => void invite({ params: { id: showId } }), [invite, showId, before]);
  const renew = (): void => setBefore([...staff]);
  const newcomer = staff.find(({ id }) => !before.some((known) => known.id === id));
  return (
    <Sheet visible title={t('open')} onClose={onClose}>
      {newcomer ? (
        <>
          <EmptyView icon="checkmark-circle-outline" title={t('joined', { name: newcomer.displayName })} />
          <Button label={t('done')} onPress={onClose} />
        </>
      ) : (
        <QueryView query={{ currentData: isLoading ? undefined : data, error, refetch: renew }}>
          {(made) => <Invitation key={made.token} {...made} />}
        </QueryView>
      )}
      {!error && staff.length < STAFF_RULES.maxAtTable && (
        <Button kind="quiet" label={t('another')} disabled={isLoading} onPress={renew} />
      )}
    </Sheet>
  );
}

function Invitation({ url, qrCode, expiresAt }: StaffInvite): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const [outcome, setOutcome] = useState<string>();
  const share = useTask(async () => setOutcome(await shareLink(url)), { inline: true });
  return (
    <>
      <Text tone="soft">{t('invite.scan')}</Text>
      <Stack gap="xs">
        <QrCode source={qrCode} label={t('invite.code')} />
        <Text size="detail" medium centered>
          {t('invite.terms', { time: formatDayAndTime(expiresAt) })}
        </Text>
        <Text size="fine" tone="soft" centered selectable>
          {url}
        </Text>
      </Stack>
      <Notice tone="neutral" message={t('invite.rights')} />
      <Notice tone="good" message={outcome === 'copied' ? t('common:linkCopied') : undefined} />
      <Notice message={share.problem?.message} />
      <Button icon="share-outline" label={t('invite.share')} onPress={share.run} />
    </>
  );
}
