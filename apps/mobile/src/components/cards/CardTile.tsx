import type { Category } from '@card-show/core';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { categoryTints, colors, foilBands, fonts, space } from '../../theme';
import { Icon, useTextScale, type IconName } from '../ui';
import { tileFace, type TileCard } from './tileFace';

const MARKS: Record<Category | 'unknown', IconName> = {
  pokemon: 'flash',
  'one-piece': 'skull',
  lorcana: 'water',
  mtg: 'flame',
  sports: 'trophy',
  funko: 'cube',
  comics: 'chatbubble',
  'video-games': 'game-controller',
  yugioh: 'eye',
  'dragon-ball': 'star',
  riftbound: 'shield',
  unknown: 'pricetag',
};

const SIZES = {
  small: { frame: { width: 40, height: 56 }, mark: 17, loneMark: 22, number: 14, longNumber: 12 },
  large: { frame: { width: 50, height: 70 }, mark: 22, loneMark: 28, number: 18, longNumber: 14 },
} as const;

interface Props {
  card: TileCard;
  variant?: string | null;
  size?: keyof typeof SIZES;
  /** A photo of the copy, in place of the drawing. */
  photo?: ImageSource | null;
}

/** A card at a glance. It is a picture: it keeps its size, and the words beside it say all that it shows. */
export function CardTile({ card, variant, size = 'small', photo }: Props): ReactElement {
  const { frame, ...type } = SIZES[size];
  const category = card.category ?? 'unknown';
  const { ground, edge, ink } = categoryTints[category];
  if (photo) return <Image aria-hidden alt="" source={photo} style={[styles.tile, frame, { borderColor: edge }]} />;

  const { number, foil, alternateArt, firstEdition } = tileFace(card, variant);
  const color = alternateArt ? colors.white : ink;
  const paint = { backgroundColor: alternateArt ? ink : ground, borderColor: edge };
  return (
    <View aria-hidden testID="card-tile" style={[styles.tile, frame, paint]}>
      {foil && <View style={[styles.sheen, foilBands[foil], alternateArt && styles.faint]} />}
      <Icon name={MARKS[category]} size={number ? type.mark : type.loneMark} color={color} />
      {!!number && (
        <Text
          allowFontScaling={false}
          style={[styles.number, { color, fontSize: number.length > 3 ? type.longNumber : type.number }]}
        >
          {number}
        </Text>
      )}
      {firstEdition && (
        <Text allowFontScaling={false} style={styles.edition}>
          1st
        </Text>
      )}
    </View>
  );
}

/** From this text size on, the words need the whole width, and go under the tile. */
const STACKED_FROM = 1.5;

/** A card's tile, with words about it at its right. */
export function CardLine({ children, ...tile }: Props & { children: ReactNode }): ReactElement {
  const isStacked = useTextScale() >= STACKED_FROM;
  return (
    <View style={[styles.line, !isStacked && styles.across]}>
      <CardTile {...tile} />
      <View style={[styles.words, !isStacked && styles.beside]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: 5 },
  // One slanted view, whose borders and ground are the three bands.
  sheen: {
    position: 'absolute',
    top: 0,
    left: '-50%',
    width: '200%',
    height: 21,
    borderTopWidth: 7,
    borderBottomWidth: 7,
    transform: [{ rotate: '-38deg' }],
  },
  faint: { opacity: 0.45 },
  number: { fontFamily: fonts.medium, letterSpacing: -0.3 },
  edition: {
    alignSelf: 'stretch',
    marginBottom: -space.xs,
    fontFamily: fonts.medium,
    fontSize: 10,
    lineHeight: 12,
    textAlign: 'center',
    color: colors.white,
    backgroundColor: colors.navy,
  },
  line: { columnGap: space.md, rowGap: space.xs },
  across: { flexDirection: 'row' },
  beside: { flex: 1, minWidth: 0 },
  words: { justifyContent: 'center', gap: 2 },
});
