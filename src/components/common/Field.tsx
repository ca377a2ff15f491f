import type { JSX, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

/** The label above a control, and the error or hint below it. */
export const Field = ({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }): JSX.Element => (
  <Column ref={ref} gap={6} isFlexible={isFlexible}>
    {!isLabelHidden && <Text variant="label">{label}</Text>}
    {children}
    {error !== undefined && (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    )}
    {error === undefined && hint !== undefined && (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    )}
  </Column>
);
