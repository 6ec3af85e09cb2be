import { DAY, MINUTE, sponsorKindSchema, sponsorSettingsSchema, toIso, type Sponsor } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceRow,
  DiscardQuestion,
  FormNotice,
  FormText,
  FormTime,
  Sheet,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../components/ui';
import { useAddSponsorMutation, useUpdateSponsorMutation } from '../../store/endpoints/content';
import { PictureField } from './PictureField';

/** Showing from this minute, for thirty days. */
function blankSponsor(): Omit<Sponsor, 'id'> {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  const dates = { activeFrom: toIso(now), activeTo: toIso(now + 30 * DAY) };
  return { kind: 'carousel', title: '', text: '', link: '', image: null, ...dates };
}

/** The sheet that adds a sponsor, or changes the one that is given. */
export function SponsorEditor({ sponsor, onClose }: { sponsor?: Sponsor; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [addSponsor] = useAddSponsorMutation();
  const [updateSponsor] = useUpdateSponsorMutation();
  const [{ image: firstImage, ...first }] = useState(() => sponsor ?? blankSponsor());
  const [image, setImage] = useState(firstImage);
  const [leaving, setLeaving] = useState(false);

  const form = useSchemaForm(sponsorSettingsSchema, { ...first, imageId: firstImage?.id ?? null });
  const { isDirty, isSubmitting } = form.formState;
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const picture = useController({ control: form.control, name: 'imageId' });
  const submit = submitWith(form, async (body) => {
    await (sponsor ? updateSponsor({ params: { id: sponsor.id }, body }) : addSponsor({ body })).unwrap();
    showToast(t('sponsors.saved'), { tone: 'good' });
    onClose();
  });

  if (leaving) {
    return (
      <Sheet visible title={t('common:discard.title')} onClose={() => setLeaving(false)}>
        <DiscardQuestion onDiscard={onClose} onKeep={() => setLeaving(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t(sponsor ? 'sponsors.edit' : 'sponsors.add')}
      onClose={isDirty ? () => setLeaving(true) : onClose}
    >
      <ChoiceRow
        label={t('sponsors.kind')}
        options={sponsorKindSchema.options.map((value) => ({ value, label: t(`sponsors.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormText form={form} name="title" label={t('sponsors.name')} />
      <FormText form={form} name="text" label={t('sponsors.text')} multiline />
      <PictureField
        banner={kind.value === 'carousel'}
        image={image}
        error={picture.fieldState.error?.message}
        onChange={(chosen) => {
          setImage(chosen);
          picture.field.onChange(chosen?.id ?? null);
        }}
      />
      <FormText
        form={form}
        name="link"
        label={t('sponsors.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTime form={form} name="activeFrom" label={t('sponsors.activeFrom')} />
      <FormTime form={form} name="activeTo" label={t('sponsors.activeTo')} />
      <FormNotice form={form} />
      <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
