import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useState, type JSX } from 'react';
import { Platform } from 'react-native';
import { DateTimeSheet } from '../components/selling/DateTimeSheet';
import type { DateTimePickerProps } from '../types/pickers';

/** On iOS the picker is a view that reports every movement, so a sheet adds the confirmation. */
const IosDateTimePicker = ({
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): JSX.Element => {
  const [selectedTime, setSelectedTime] = useState(value);
  return (
    <DateTimeSheet onConfirm={() => onConfirm(selectedTime)} onCancel={onCancel}>
      <SystemDateTimePicker
        mode="datetime"
        display="spinner"
        value={selectedTime}
        minimumDate={minimumDate}
        onValueChange={(_event, time) => setSelectedTime(time)}
      />
    </DateTimeSheet>
  );
};

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
const AndroidDateTimePicker = (props: DateTimePickerProps): null => {
  // Later renders must not open the dialog again.
  const [initialProps] = useState(props);

  useEffect(() => {
    const { value, minimumDate, onConfirm, onCancel } = initialProps;
    const cancelHandlers = { onDismiss: onCancel, onError: onCancel };
    const openTimeDialog = (date: Date): void =>
      DateTimePickerAndroid.open({
        ...cancelHandlers,
        mode: 'time',
        value: date,
        onValueChange: (_event, time) => onConfirm(time),
      });
    DateTimePickerAndroid.open({
      ...cancelHandlers,
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }, [initialProps]);

  return null;
};

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
