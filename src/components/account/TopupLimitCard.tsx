import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useSetTopupLimitMutation } from '../../services/accountApi';
import { toApiError } from '../../services/apiError';
import type { PendingLimit, SpendingLimits } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatDateTime } from '../../utils/time';
import { Button, Card, Notice, Row } from '../common';
import { CardHeading } from './CardHeading';

interface TopupLimitCardProps {
  limits: SpendingLimits;
  onEdit: () => void;
}

export const TopupLimitCard = ({ limits, onEdit }: TopupLimitCardProps): JSX.Element => {
  const { limitCents, pendingLimit } = limits;
  const hasLimit = limitCents !== null;
  const showSnackbar = useSnackbar();
  const [setTopupLimit] = useSetTopupLimitMutation();

  const saveLimit = async (requestedCents: number | null): Promise<void> => {
    const { error } = await setTopupLimit({ limitCents: requestedCents });
    if (error) {
      showSnackbar(toApiError(error).message, 'error');
    }
  };

  return (
    <Card>
      <CardHeading
        icon={Gauge}
        title="Top-up limit"
        subtitle={
          hasLimit ? `${formatCents(limitCents)} in any 30 days` : 'Cap what you add in 30 days'
        }
      />
      {pendingLimit && (
        <Notice tone="accent" icon={Hourglass} message={describePendingLimit(pendingLimit)} />
      )}
      <Row align="stretch">
        {hasLimit && (
          <Button
            label={pendingLimit ? 'Cancel change' : 'Remove limit'}
            variant="soft"
            isSmall
            isFlexible
            requiresConnection
            onPress={() => saveLimit(pendingLimit ? limitCents : null)}
          />
        )}
        <Button
          label={hasLimit ? 'Change limit' : 'Set a limit'}
          variant="outlined"
          isSmall
          isFlexible
          requiresConnection
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
};

function describePendingLimit({ limitCents, effectiveAt }: PendingLimit): string {
  const change = limitCents === null ? 'ends' : `rises to ${formatCents(limitCents)}`;
  return `Your limit ${change} on ${formatDateTime(effectiveAt)}.`;
}
