import {
  DAY,
  MINUTE,
  sponsorKindSchema,
  sponsorSettingsSchema,
  toIso,
  type Sponsor,
  type SponsorSettings,
} from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceRow,
  FormNotice,
  FormText,
  FormTime,
  Sheet,
  showToast,
  submitEdit,
  useSchemaForm,
} from '../../components/ui';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { useKeptForm } from '../../hooks/useKeptForm';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { useAddSponsorMutation, useAllSponsorsQuery, useUpdateSponsorMutation } from '../../store/endpoints/content';
import { PictureField } from './PictureField';

/** Showing from this minute, for thirty days. */
function blankSponsor(): Omit<Sponsor, 'id'> {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  const dates = { activeFrom: toIso(now), activeTo: toIso(now + 30 * DAY) };
  return { kind: 'carousel', title: '', text: '', link: '', image: null, ...dates };
}

function valuesOf({ kind, title, text, link, image, activeFrom, activeTo }: Omit<Sponsor, 'id'>): SponsorSettings {
  return { kind, title, text, link, imageId: image?.id ?? null, activeFrom, activeTo };
}

interface Props {
  sponsor?: Sponsor;
  onClose: () => void;
}

/** The sheet that adds a sponsor, or changes the one that is given. */
export function SponsorEditor(props: Props): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Sheet visible title={t(props.sponsor ? 'sponsors.edit' : 'sponsors.add')} onClose={props.onClose}>
      <SponsorForm {...props} />
    </Sheet>
  );
}

function SponsorForm({ sponsor, onClose }: Props): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { refetch } = useAllSponsorsQuery();
  const [addSponsor] = useAddSponsorMutation();
  const [updateSponsor] = useUpdateSponsorMutation();
  const createOnce = useCreateOnce();
  const [first] = useState(() => sponsor ?? blankSponsor());
  const form = useSchemaForm(sponsorSettingsSchema, valuesOf(first));
  // A picture cannot be shown from its id alone.
  useKeptForm(`sponsor:${sponsor?.id ?? 'new'}`, form, ['imageId']);
  const { isSubmitting } = form.formState;
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const picture = useController({ control: form.control, name: 'imageId' });

  const [images, setImages] = useState({ saved: first.image, uploaded: first.image });
  const upload = usePictureUpload((uploaded) => {
    setImages((known) => ({ ...known, uploaded }));
    picture.field.onChange(uploaded.id);
  });

  async function fetchSaved(): Promise<SponsorSettings | undefined> {
    const saved = sponsor && (await refetch().unwrap()).sponsors.find(({ id }) => id === sponsor.id);
    if (saved) setImages((known) => ({ ...known, saved: saved.image }));
    return saved && valuesOf(saved);
  }
  const submit = submitEdit(form, sponsorSettingsSchema, fetchSaved, async (values, changes) => {
    const update = (id: string): ReturnType<typeof updateSponsor> => updateSponsor({ params: { id }, body: changes });
    await (sponsor ? update(sponsor.id).unwrap() : createOnce(values, (body) => addSponsor({ body }), update));
    showToast(t('sponsors.saved'), { tone: 'good' });
    onClose();
  });

  return (
    <>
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
        image={Object.values(images).find((image) => image?.id === picture.field.value) ?? null}
        error={picture.fieldState.error?.message}
        upload={upload}
        onRemove={() => picture.field.onChange(null)}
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
      <Button
        label={t(upload.uploading ? 'common:uploading' : 'common:save')}
        busy={isSubmitting}
        disabled={upload.uploading}
        onPress={submit}
      />
    </>
  );
}
