import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, PRESSED_OPACITY, radii, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowWords {
  title: string;
  detail?: string;
  icon?: IconName;
}

interface ItemRowProps extends RowWords {
  /** A value, a tag, or (when the row itself is not pressable) a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  danger?: boolean;
  testID?: string;
}

function RowContent({ title, detail, icon, danger }: RowWords & { danger?: boolean }): ReactElement {
  return (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={danger ? 'bad' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Text tone={danger ? 'bad' : 'plain'}>{title}</Text>
        {!!detail && (
          <Text size="detail" tone="soft">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export function ItemRow({ trailing, onPress, testID, ...words }: ItemRowProps): ReactElement {
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        <RowContent {...words} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent {...words} />
      {trailing}
      <Icon name="chevron-forward" tone="soft" />
    </Pressable>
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
  return (
    <View style={styles.switchRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={({ pressed }) => [styles.row, styles.words, pressed && styles.pressed]}
      >
        <RowContent {...words} />
      </Pressable>
      <Switch
        aria-label={words.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.mark }}
        {...THUMB}
      />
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
