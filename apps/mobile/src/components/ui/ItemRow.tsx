import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, PRESSED_OPACITY, radii, space } from '../../theme';
import { Beside } from './Beside';
import { Icon, type IconName } from './Icon';
import { Tappable, useTapGuard } from './Tappable';
import { Text } from './Text';
import { useTextScale } from './textScale';

interface RowWords {
  title: string;
  detail?: string;
  icon?: IconName;
}

interface ItemRowProps extends RowWords {
  /** A picture, in place of the icon. */
  leading?: ReactNode;
  /** A value, a tag, or (when the row itself is not pressable) a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  danger?: boolean;
  testID?: string;
}

/** From this text size on, the words need the icon's room. */
const ICONLESS_FROM = 1.5;

function RowContent({ title, detail, icon, danger, leading, trailing }: Omit<ItemRowProps, 'onPress'>): ReactElement {
  const roomy = useTextScale() < ICONLESS_FROM;
  return (
    <>
      {roomy && leading}
      {icon && roomy && (
        <View style={styles.icon}>
          <Icon name={icon} tone={danger ? 'bad' : 'accent'} />
        </View>
      )}
      <Beside aside={trailing} style={styles.words}>
        <Text tone={danger ? 'bad' : 'plain'}>{title}</Text>
        {!!detail && (
          <Text size="detail" tone="soft">
            {detail}
          </Text>
        )}
      </Beside>
    </>
  );
}

export function ItemRow({ onPress, testID, ...words }: ItemRowProps): ReactElement {
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        <RowContent {...words} />
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      testID={testID}
      meaning={words.title}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent {...words} />
      <Icon name="chevron-forward" tone="soft" />
    </Tappable>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The browser's switch takes its thumb colour from a property of its own. */
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

/** The whole row toggles; assistive technology meets the switch alone. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactElement {
  const { viewProps, wasMeant } = useTapGuard();
  return (
    <View style={styles.switchRow}>
      <Tappable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={({ pressed }) => [styles.row, styles.words, pressed && styles.pressed]}
      >
        <RowContent {...words} />
      </Tappable>
      <View {...viewProps}>
        <Switch
          aria-label={words.title}
          value={value}
          disabled={disabled}
          onValueChange={(next) => void (wasMeant() && onChange(next))}
          trackColor={{ false: colors.outline, true: colors.mark }}
          {...THUMB}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56, paddingVertical: space.sm },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1, minWidth: 0 },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
