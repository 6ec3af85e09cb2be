import { Image } from 'expo-image';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardTile } from '../../../components/cards';
import { Button, Notice, Sheet, Tappable } from '../../../components/ui';
import { usePhoto } from '../../../hooks/usePhoto';
import { colors, PRESSED_OPACITY, radii } from '../../../theme';

type Props = Pick<ComponentProps<typeof CardTile>, 'card' | 'variant'> & {
  photoId?: string;
  /** It does not open there, as iOS shows one sheet at a time. */
  inSheet?: boolean;
};

/** An offered copy's tile. The vendor's photo takes its place, and opens large. */
export function OfferTile({ photoId, inSheet, ...tile }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const [open, setOpen] = useState(false);
  const thumbnail = usePhoto(photoId, 'thumbnail').source;
  const full = usePhoto(open ? photoId : undefined, 'full');
  const picture = <CardTile size="large" {...tile} photo={thumbnail} />;
  if (!photoId || inSheet) return picture;
  return (
    <>
      <Tappable
        role="button"
        aria-label={t('photo.open')}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {picture}
      </Tappable>
      <Sheet visible={open} title={t('photo.title')} onClose={() => setOpen(false)}>
        <Notice message={full.failed && t('photo.failed')}>
          <Button kind="secondary" size="small" label={t('photo.retry')} onPress={full.retry} />
        </Notice>
        <Image alt={t('photo.title')} source={full.source ?? thumbnail} contentFit="contain" style={styles.photo} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radii.control, backgroundColor: colors.field },
});
