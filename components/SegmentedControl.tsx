import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { ChipProps } from './ChipSet';
import { ChoiceChips } from './ChoiceChips';

/** One of a few short options, joined in a row. Separate chips when narrow. */
export function SegmentedControl<Value>(
  props: ChipProps<Value> & FieldBinding<Value>
): ReactElement {
  if (useIsNarrow()) return <ChoiceChips {...props} />;
  const lastIndex = props.options.length - 1;
  return (
    <ChoiceChips
      {...props}
      groupStyle={styles.group}
      getChipStyle={index => [
        styles.segment,
        index === 0 && styles.firstSegment,
        index === lastIndex && styles.lastSegment,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'nowrap', gap: 0 },
  segment: { flexGrow: 1, flexShrink: 1, borderRadius: 0, borderLeftWidth: 0 },
  firstSegment: {
    borderLeftWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
  },
  lastSegment: {
    borderTopRightRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
});
