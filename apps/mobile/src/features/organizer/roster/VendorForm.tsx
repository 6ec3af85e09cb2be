import {
  foldText,
  joinTables,
  splitTables,
  toRosterRows,
  vendorDetailsSchema,
  type RosterEntry,
  type VendorDetails,
} from '@card-show/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormNotice, FormText, showToast, Stack, submitEdit, useSchemaForm } from '../../../components/ui';
import { useEditVendorMutation, useListVendorsMutation, useRosterQuery } from '../../../store/endpoints/roster';
import { SellsField } from '../../shared/directory/SellsField';
import { useApprove } from './useApprove';

interface Props {
  showId: string;
  vendors: readonly RosterEntry[];
  /** Left out to add one. */
  vendor?: RosterEntry;
  onDone: () => void;
  onRemove: (vendor: RosterEntry) => void;
}

const valuesOf = (vendor?: RosterEntry): VendorDetails => ({
  email: vendor?.email ?? '',
  businessName: vendor?.businessName ?? '',
  tables: joinTables(vendor?.tables.map(({ label }) => label) ?? []),
  sells: vendor?.sells ?? [],
  phone: vendor?.phone ?? '',
  notes: vendor?.notes ?? '',
});

export function VendorForm({ showId, vendors, vendor, onDone, onRemove }: Props): ReactElement {
  const { t } = useTranslation(['organizer', 'common']);
  const { refetch } = useRosterQuery({ params: { id: showId } });
  const [listVendors] = useListVendorsMutation();
  const [editVendor] = useEditVendorMutation();
  const approve = useApprove(showId);
  const form = useSchemaForm(vendorDetailsSchema, valuesOf(vendor));
  const { isDirty, isSubmitting } = form.formState;
  const { value: sells, onChange: setSells } = useController({ control: form.control, name: 'sells' }).field;

  async function fetchSaved(): Promise<VendorDetails | undefined> {
    const saved = vendor && (await refetch().unwrap()).vendors.find(({ id }) => id === vendor.id);
    return saved && valuesOf(saved);
  }
  const save = (andApprove: boolean): (() => Promise<void>) =>
    submitEdit(form, vendorDetailsSchema, fetchSaved, async (details, changes) => {
      if (vendor) {
        // A denied vendor holds no tables, so the approval goes first.
        if (andApprove) await approve(vendor);
        if (isDirty) await editVendor({ params: { id: showId, entryId: vendor.id }, body: changes }).unwrap();
      } else if (vendors.some(({ email, status }) => email && email === details.email && status !== 'pending')) {
        return form.setError('email', { message: t('roster.alreadyListed') });
      } else if (
        !details.email &&
        vendors.some(({ businessName }) => foldText(businessName) === foldText(details.businessName))
      ) {
        return form.setError('businessName', { message: t('roster.nameListed') });
      } else {
        const rows = toRosterRows(details, splitTables(details.tables));
        await listVendors({ params: { id: showId }, body: { vendors: rows } }).unwrap();
        showToast(t('roster.listed', { name: details.businessName }));
      }
      onDone();
    });

  return (
    <>
      <FormText
        form={form}
        name="email"
        label={t('roster.email')}
        hint={t('roster.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormText form={form} name="businessName" label={t('roster.businessName')} autoCapitalize="words" />
      <FormText
        form={form}
        name="tables"
        label={t('roster.tables')}
        hint={t('roster.tablesHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={save(false)}
      />
      <FormText form={form} name="phone" label={t('roster.phone')} inputMode="tel" autoComplete="off" />
      <FormText form={form} name="notes" label={t('roster.notes')} hint={t('roster.privateHint')} />
      <SellsField scroll value={sells} onChange={setSells} />
      <FormNotice form={form} />
      <Stack gap="sm">
        <Button label={vendor ? t('common:save') : t('roster.saveNew')} busy={isSubmitting} onPress={save(false)} />
        {!!vendor?.email && vendor.status !== 'approved' && (
          <Button kind="secondary" label={t('roster.approveAlways')} disabled={isSubmitting} onPress={save(true)} />
        )}
        {vendor && vendor.status !== 'denied' && (
          <Button kind="quiet" label={t('roster.remove')} onPress={() => onRemove(vendor)} />
        )}
      </Stack>
    </>
  );
}
