import { useState, type JSX } from 'react';
import { Chip } from './Chip';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { Row } from './Layout';
import { TextField } from './TextField';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'children'> {
  /** Chips that fill in the reason. */
  presets?: { label: string; reason: string }[];
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Confirms a staff action that needs a reason. The server refuses an empty or overlong one. */
export const ReasonDialog = ({ presets, onConfirm, ...props }: ReasonDialogProps): JSX.Element => {
  const [reason, setReason] = useState('');

  const submitReason = async (): Promise<void> => {
    await onConfirm(reason);
    setReason('');
  };

  return (
    <ConfirmDialog requiresConnection onConfirm={submitReason} {...props}>
      {presets && (
        <Row isWrapping>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset.reason === reason}
              onPress={() => setReason(preset.reason)}
            />
          ))}
        </Row>
      )}
      <TextField label="Reason" multiline value={reason} onChangeText={setReason} />
    </ConfirmDialog>
  );
};
