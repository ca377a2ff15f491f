import dayjs from 'dayjs';
import { useState, type JSX } from 'react';
import { DateTimeSheet } from '../../src/components/selling/DateTimeSheet';
import { fonts, radii } from '../../src/config/theme';
import { useColors } from '../../src/hooks/useColors';
import type { DateTimePickerProps } from '../../src/types/pickers';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export const DateTimePicker = ({
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): JSX.Element => {
  const colors = useColors();
  const [text, setText] = useState(dayjs(value).format(INPUT_FORMAT));
  const inputStyle = {
    alignSelf: 'stretch',
    padding: 14,
    border: `1px solid ${colors.borderStrong}`,
    borderRadius: radii.field,
    font: `16px ${fonts.medium}`,
    color: colors.text,
    background: colors.surface,
    colorScheme: 'light dark',
  };

  return (
    <DateTimeSheet onConfirm={() => onConfirm(text ? new Date(text) : value)} onCancel={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={text}
        min={dayjs(minimumDate).format(INPUT_FORMAT)}
        max="2999-12-31T23:59"
        onChange={event => setText(event.target.value)}
        style={inputStyle}
      />
    </DateTimeSheet>
  );
};
