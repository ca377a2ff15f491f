import type { JSX } from 'react';
import type { DateTimePickerProps } from '../../src/types/pickers';

export const DateTimePicker = ({ onConfirm }: DateTimePickerProps): JSX.Element => (
  <input
    type="datetime-local"
    aria-label="Date and time"
    onChange={event => onConfirm(new Date(event.target.value))}
  />
);
