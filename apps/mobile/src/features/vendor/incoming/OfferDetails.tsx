import { askFields, choicesFor, OFFER_RULES, textField, type IncomingPing } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { askedCard } from '../../../components/cards';
import {
  Button,
  ChoiceRow,
  FieldFrame,
  FormNotice,
  FormText,
  Inline,
  Notice,
  submitWith,
  Tag,
  useSchemaForm,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useKeptText } from '../../../hooks/useKeptText';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { useTask } from '../../../hooks/useTask';
import type { PickedFile } from '../../../services/files';
import { pickPhoto } from '../../../services/files/photos';
import { useRemovePhotoMutation, useSetPhotoMutation } from '../../../store/endpoints/offers';
import { offerSent } from '../../../store/pings/drafts';
import { chosenRow, hasPickedAnother } from '../../../store/pings/incomingSelectors';
import { answerPing } from '../../../store/pings/thunks';
import { OfferTile } from '../../shared/offers/OfferTile';
import { PRICE_INPUT } from '../inventory/typedFields';
import { useAnswer } from './useAnswer';

/** Have, with a note, a photo or a condition. */
export function OfferDetails({ ping, onSent }: { ping: IncomingPing; onSent(): void }): ReactElement {
  const { t } = useTranslation(['offers', 'vendor']);
  const dispatch = useAppDispatch();
  const { online, pickedId, text } = useAnswer(ping, []);
  const [setPhoto] = useSetPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const offer = ping.myAnswer?.answer === 'have' && !hasPickedAnother(ping, pickedId) ? ping.myAnswer : undefined;
  const row = chosenRow(ping, pickedId);
  const lacksCondition = row ? !row.condition && !row.grade : !offer?.itemId && !ping.grade && !ping.minGrade;

  const schema = z.object({
    price: useTypedPrice(),
    note: textField(OFFER_RULES.noteLength),
    condition: askFields.condition,
    photo: z.enum(['kept', 'picked', 'removed']),
  });
  const form = useSchemaForm(schema, {
    price: text,
    note: offer?.note ?? '',
    condition: offer?.copy?.condition ?? null,
    photo: 'kept',
  });
  useKeptText(`offerNote:${ping.id}`, useWatch({ control: form.control, name: 'note' }) ?? '', (kept) =>
    form.setValue('note', kept, { shouldDirty: true }),
  );
  const condition = useController({ control: form.control, name: 'condition' }).field;
  const photo = useController({ control: form.control, name: 'photo' }).field;
  const [file, setFile] = useState<PickedFile>();
  const picking = useTask(
    async (from: 'camera' | 'library') => {
      const picked = await pickPhoto(from);
      if (!picked) return;
      setFile(picked);
      photo.onChange('picked');
    },
    { inline: true },
  );

  const send = submitWith(form, async (values) => {
    const words = { note: values.note, condition: lacksCondition ? values.condition : undefined };
    const { offerId: id = '' } = await dispatch(
      answerPing({ pingId: ping.id, answer: 'have', price: values.price, pickedId, words }),
    );
    dispatch(offerSent(ping.id));
    if (values.photo === 'removed') await removePhoto({ params: { id } }).unwrap();
    else if (values.photo === 'picked' && file) await setPhoto({ params: { id }, file }).unwrap();
    onSent();
  });

  const keptPhotoId = photo.value === 'kept' ? offer?.photoId : undefined;
  const small = { kind: 'secondary', size: 'small' } as const;
  return (
    <>
      <FormText {...PRICE_INPUT} grow={false} form={form} name="price" label={t('vendor:row.price')} />
      {lacksCondition && (
        <ChoiceRow
          label={t('details.condition')}
          options={choicesFor(ping.card.category).conditions.map((value) => ({ value, label: value }))}
          value={condition.value}
          onChange={(value) => condition.onChange(value === condition.value ? null : value)}
        />
      )}
      <FormText
        form={form}
        name="note"
        label={t('details.note')}
        placeholder={t('details.notePlaceholder')}
        maxLength={OFFER_RULES.noteLength}
      />
      <FieldFrame label={t('photo.title')} hint={t('photo.hint')}>
        {keptPhotoId || photo.value === 'picked' ? (
          <Inline spread wrap>
            {keptPhotoId ? (
              <OfferTile inSheet card={askedCard(ping)} photoId={keptPhotoId} />
            ) : (
              <Tag tone="good" icon="image" label={t('photo.ready')} />
            )}
            <Button {...small} label={t('photo.remove')} onPress={() => photo.onChange('removed')} />
          </Inline>
        ) : (
          <Inline wrap>
            <Button {...small} grow label={t('photo.take')} onPress={() => picking.run('camera')} />
            <Button {...small} grow label={t('photo.choose')} onPress={() => picking.run('library')} />
          </Inline>
        )}
      </FieldFrame>
      <Notice message={picking.problem?.message} />
      <FormNotice form={form} />
      <Button
        label={t(offer ? 'details.update' : 'details.send')}
        meaning="send"
        busy={form.formState.isSubmitting}
        disabled={!online}
        onPress={send}
      />
    </>
  );
}
