import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useStartSelfExclusionMutation } from '../../services/accountApi';
import type { SelfExclusionInput } from '../../types/api';
import { formatCount } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Button, Card, ConfirmDialog, Text } from '../common';
import { PresetChips } from '../wallet/PresetChips';
import { CardHeading } from './CardHeading';

type DurationDays = SelfExclusionInput['durationDays'];

const DURATIONS: DurationDays[] = [1, 7, 30, 180];
const DURATION_OPTIONS = DURATIONS.map(value => ({ value, label: formatCount(value, 'day') }));

export const BreakCard = ({ isOnBreak }: { isOnBreak: boolean }): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [startSelfExclusion] = useStartSelfExclusionMutation();
  const [durationDays, setDurationDays] = useState<DurationDays>(7);
  const [isConfirming, setIsConfirming] = useState(false);
  const duration = formatCount(durationDays, 'day');

  const startBreak = async (): Promise<void> => {
    const { selfExcludedUntil } = await startSelfExclusion({ durationDays }).unwrap();
    if (selfExcludedUntil !== null) {
      showSnackbar(`Your break runs until ${formatDateTime(selfExcludedUntil)}.`);
    }
  };

  return (
    <Card>
      <CardHeading
        icon={CirclePause}
        title="Take a break"
        subtitle="Pause buying and adding funds"
      />
      <Text color="textSecondary">
        Watchlist alerts stop too. You keep your spots. Refunds, orders and withdrawals carry on.
      </Text>
      <PresetChips
        label="Length of the break"
        options={DURATION_OPTIONS}
        value={durationDays}
        onChange={setDurationDays}
      />
      <Button
        label={isOnBreak ? 'Extend my break' : 'Start a break'}
        variant="outlined"
        isSmall
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CirclePause}
        title={`Take a break for ${duration}?`}
        message={
          isOnBreak
            ? 'It counts from now. If your current break ends later, that date stays. Nobody can end it early.'
            : 'It starts now. Nobody can end it early, not even our support team.'
        }
        confirmLabel={`Pause for ${duration}`}
        requiresConnection
        onConfirm={startBreak}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
};
