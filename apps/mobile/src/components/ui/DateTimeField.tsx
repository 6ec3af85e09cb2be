import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { formatDayAndTime } from '../../lib/format';
import { PRESSED_OPACITY, sizes } from '../../theme';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { fromWallClock, toWallClock, type DateTimeFieldProps } from './wallClock';

/** Android has no picker for both, so it asks for the day and then the time. */
function pickOnAndroid(value: Date, timeZoneName: string | undefined, onPicked: (picked: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    timeZoneName,
    onValueChange: (_event, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        timeZoneName,
        onValueChange: (_timeEvent, picked) => onPicked(picked),
      }),
  });
}

export function DateTimeField({ value, onChange, timeZone, optional, ...words }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const shown = value ? formatDayAndTime(value, timeZone) : t('chooseTime');
  const set = (picked: Date): void => onChange(new Date(new Date(picked).setSeconds(0, 0)).toISOString());

  function open(): void {
    const now = new Date().toISOString();
    const current = new Date(value ?? fromWallClock(toWallClock(now), timeZone) ?? now);
    if (Platform.OS === 'android') return pickOnAndroid(current, timeZone, set);
    if (!value) set(current);
    setWheelsOpen(!wheelsOpen || !value);
  }

  return (
    <FieldFrame {...words}>
      <View style={[fieldStyles.box, wheelsOpen && fieldStyles.focused, !!words.error && fieldStyles.invalid]}>
        <Tappable
          role="button"
          aria-label={`${words.label}, ${shown}`}
          onPress={open}
          style={({ pressed }) => [styles.value, pressed && { opacity: PRESSED_OPACITY }]}
        >
          <Text tone={value ? 'plain' : 'soft'}>{shown}</Text>
        </Tappable>
        {optional && !!value && (
          <IconButton icon="close" label={t('clear', { label: words.label })} onPress={() => onChange(null)} />
        )}
      </View>
      {wheelsOpen && !!value && (
        <DateTimePicker
          mode="datetime"
          display="spinner"
          value={new Date(value)}
          timeZoneName={timeZone}
          onValueChange={(_event, picked) => set(picked)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' } });
