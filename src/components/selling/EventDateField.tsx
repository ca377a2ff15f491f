import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState, type JSX } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import type { ListingFormValues } from '../../types/listingForm';
import { formatDateTime } from '../../utils/time';
import { Button, Field, IconButton, Row } from '../common';

const SUGGESTED_DAYS_AHEAD = 21;
const SUGGESTED_HOUR = 19;

export const EventDateField = ({
  control,
}: {
  control: Control<ListingFormValues>;
}): JSX.Element => {
  const { DateTimePicker } = useEnvironment().deviceServices;
  const { field, fieldState } = useController({ control, name: 'eventStartsAt' });
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setPickerOpenedAt(new Date());
  };

  const confirmTime = (time: Date): void => {
    setPickerOpenedAt(null);
    field.onChange(time.toISOString());
  };

  return (
    <Field
      label="Event date (optional)"
      hint="Your listing has to end at least 72 hours before it."
      error={fieldState.error?.message}
    >
      <Row>
        <Button
          label={field.value === null ? 'Add event date' : formatDateTime(field.value)}
          icon={CalendarDays}
          variant="soft"
          isSmall
          isFlexible
          onPress={openPicker}
        />
        {field.value !== null && (
          <IconButton icon={X} label="Remove event date" onPress={() => field.onChange(null)} />
        )}
      </Row>
      {pickerOpenedAt && (
        <DateTimePicker
          value={getInitialTime(field.value, pickerOpenedAt)}
          minimumDate={pickerOpenedAt}
          onConfirm={confirmTime}
          onCancel={() => setPickerOpenedAt(null)}
        />
      )}
    </Field>
  );
};

/** A duplicated listing can carry a past date, which lies below the picker's minimum. */
function getInitialTime(eventStartsAt: string | null, now: Date): Date {
  if (eventStartsAt !== null && new Date(eventStartsAt) > now) {
    return new Date(eventStartsAt);
  }
  return dayjs(now).add(SUGGESTED_DAYS_AHEAD, 'day').hour(SUGGESTED_HOUR).startOf('hour').toDate();
}
