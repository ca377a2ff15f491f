import SystemDateTimePicker from '@react-native-community/datetimepicker';
import type { JSX } from 'react';
import type { DateTimePickerProps } from '../types/pickers';

export const DateTimePicker = ({
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): JSX.Element => (
  <SystemDateTimePicker
    value={value}
    minimumDate={minimumDate}
    onValueChange={(_event, date) => onConfirm(date)}
    onDismiss={onCancel}
  />
);
