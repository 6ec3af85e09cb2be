import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../lib/navigate';
import { colors, HEADER_TEXT_SCALE, radii, sizes, space, tones, type Tone } from '../../theme';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';
import { useTextScale } from './textScale';

export interface Figure {
  label: string;
  /** Text, or a part that ticks by itself and renders text. */
  value: ReactNode;
}

interface Props {
  headline: string;
  kicker?: string;
  subline?: string;
  /** The colour of the dot before the sub-line. No dot without it. */
  tone?: Tone;
  /** Only the first three are shown. */
  figures?: readonly Figure[];
  /** Top right: white IconButtons. */
  action?: ReactNode;
  /** Beside the headline, such as a card's tile. */
  picture?: ReactNode;
  back?: boolean;
  /** Smaller type, for a screen whose list needs the room. */
  compact?: boolean;
  children?: ReactNode;
}

/** A headline this long would fill the screen in the largest type. */
const LONG_HEADLINE = 44;

/** The navy header that answers a screen's one question. Give it to Page as `header`. */
export function NavyHeader(props: Props): ReactElement {
  const { headline, kicker, subline, tone, figures = [], action, picture, back, compact, children } = props;
  const { t } = useTranslation();
  const textScale = useTextScale();
  // A lone headline is lower than the buttons beside it, which give it room enough.
  const isSlim = compact && !kicker && textScale <= 1;
  const growth = { maxFontSizeMultiplier: compact ? HEADER_TEXT_SCALE : undefined };
  const heading = (
    <Text
      role="heading"
      aria-level={1}
      tone="white"
      size={compact || headline.length > LONG_HEADLINE ? 'title' : 'headline'}
      maxFontSizeMultiplier={HEADER_TEXT_SCALE}
      numberOfLines={compact ? 3 : undefined}
    >
      {headline}
    </Text>
  );
  return (
    <View style={[styles.marquee, compact && styles.compact, isSlim && styles.slim]}>
      <View style={styles.top}>
        {back && (
          <View style={styles.back}>
            <IconButton icon="chevron-back" tone="white" label={t('back')} onPress={goBack} />
          </View>
        )}
        <View style={[styles.lead, isSlim && styles.loneHeadline]}>
          {!!kicker && (
            <Text size="detail" tone="navySoft" numberOfLines={2} {...growth}>
              {kicker}
            </Text>
          )}
          {compact && heading}
        </View>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {!compact && (
        <Inline gap="lg" wrap={textScale > 1} style={!!picture && styles.pictured}>
          {picture}
          {heading}
        </Inline>
      )}
      {!!subline && (
        <Inline style={isSlim && styles.tucked}>
          {tone && <View style={[styles.dot, { backgroundColor: tones[tone].mark }]} />}
          <Text size="detail" tone="navySoft" {...growth}>
            {subline}
          </Text>
        </Inline>
      )}
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.slice(0, 3).map(({ label, value }) => (
            <View key={label} accessible style={[styles.figure, compact && styles.compactFigure]}>
              <Text size={compact ? 'body' : 'heading'} medium tone="white" style={styles.value} {...growth}>
                {value}
              </Text>
              <Text size="fine" tone="navySoft" {...growth}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {!!children && <View style={styles.extra}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  marquee: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    paddingHorizontal: space.gutter,
    borderBottomLeftRadius: radii.marquee,
    borderBottomRightRadius: radii.marquee,
    backgroundColor: colors.navy,
  },
  compact: { gap: space.xs, paddingTop: space.md, paddingBottom: space.lg },
  slim: { paddingTop: 0 },
  loneHeadline: { paddingVertical: space.sm },
  tucked: { marginTop: -space.md },
  top: { zIndex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch },
  back: { marginLeft: -space.lg },
  lead: { flex: 1, minWidth: 0 },
  action: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  pictured: { marginTop: -space.md, marginBottom: -space.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  figure: {
    flexGrow: 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.navyRaised,
  },
  compactFigure: { paddingVertical: space.xs },
  value: { fontVariant: ['tabular-nums'] },
  extra: { gap: space.sm, marginTop: space.sm },
});
