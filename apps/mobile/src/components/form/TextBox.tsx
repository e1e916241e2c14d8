import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { layout } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import { RADIUS, space, useColors } from '@/lib/theme';

export interface TextBoxProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'style' | 'ref'
> {
  label: string;
  /** For a box whose purpose is plain from what is around it. Screen readers still get the label. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A button at the end of the box. */
  beside?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A text input with its label above, where large text can wrap, and its hint or error below. */
export function TextBox({
  label,
  labelHidden,
  hint,
  error,
  beside,
  style,
  ...input
}: TextBoxProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[layout.tight, style]}>
      {!labelHidden && (
        <Text aria-hidden variant="labelLarge">
          {label}
        </Text>
      )}
      <View style={layout.inline}>
        <View style={layout.fill}>
          <TextInput
            mode="outlined"
            aria-label={label}
            aria-invalid={Boolean(error)}
            error={Boolean(error)}
            placeholderTextColor={colors.outline}
            outlineStyle={styles.outline}
            contentStyle={[styles.content, input.multiline && styles.lines]}
            style={[!input.multiline && styles.line, { backgroundColor: colors.surface }]}
            {...input}
          />
        </View>
        {beside}
      </View>
      {error ? <Problem>{error}</Problem> : hint && <Muted variant="bodySmall">{hint}</Muted>}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS },
  content: { minWidth: 0 },
  line: { minHeight: 48 },
  lines: { minHeight: 88, paddingTop: space.md, paddingBottom: space.md },
});
