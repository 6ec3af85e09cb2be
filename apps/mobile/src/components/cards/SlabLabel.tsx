import type { Grade } from '@card-show/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, slabLabels } from '../../theme';
import { Text } from '../ui';

/** A grade, framed like the label on its company's slab. */
export function SlabLabel({ grade: { company, value } }: { grade: Grade }): ReactElement {
  return (
    <Text size="detail" medium testID="slab-label" style={[styles.label, slabLabels.get(company)]}>
      {`${company} ${value}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderWidth: 2,
    borderRadius: 3,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
});
