import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A small count, changed without the keyboard. */
export function Stepper({ label, value, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline spread wrap>
      <Text size="detail" medium>
        {label}
      </Text>
      <View role="group" aria-label={label} style={styles.box}>
        <IconButton
          icon="remove"
          label={t('fewer', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text medium centered aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          label={t('oneMore', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  value: { minWidth: 24 },
});
