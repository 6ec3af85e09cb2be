import type { Sponsor, StoredImage } from '@card-show/core';
import { Image } from 'expo-image';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon, Inline, showFailure, Stack, Tappable, Text } from '../../../components/ui';
import { serverUrl } from '../../../services/urls';
import { colors, PRESSED_OPACITY, radii, sizes } from '../../../theme';

/** The words beside it say what it shows, so screen readers skip it. */
export function SponsorPicture({ image, banner }: { image: StoredImage; banner?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.picture, banner ? styles.banner : styles.square]}>
      <Image source={serverUrl(image.url)} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

function SponsorLink({ link, children }: { link: string; children: ReactNode }): ReactElement {
  if (!link) return <View>{children}</View>;
  return (
    <Tappable
      role="link"
      onPress={() => Linking.openURL(link).catch(showFailure)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      {children}
    </Tappable>
  );
}

/** A sponsor's picture and words, leading to its link. A banner's picture goes on top. */
export const SponsorCard = memo(function SponsorCard({
  sponsor: { kind, image, title, text, link },
}: {
  sponsor: Sponsor;
}): ReactElement {
  const banner = kind === 'carousel';
  const picture = image && <SponsorPicture image={image} banner={banner} />;
  return (
    <SponsorLink link={link}>
      <Stack gap="sm">
        {banner && picture}
        <Inline gap="md">
          {!banner && picture}
          <Stack gap="xs" grow>
            <Text medium>{title}</Text>
            {!!text && (
              <Text size="detail" tone="soft">
                {text}
              </Text>
            )}
          </Stack>
          {!!link && <Icon name="open-outline" tone="soft" />}
        </Inline>
      </Stack>
    </SponsorLink>
  );
});

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', backgroundColor: colors.field },
  banner: { width: '100%', aspectRatio: 5 / 2, borderRadius: radii.panel },
  square: { width: 64, height: 64, borderRadius: radii.control },
  link: { minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
