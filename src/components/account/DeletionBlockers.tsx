import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import type { ActivityTabParams } from '../../screens/activity/params';
import type { DeletionPreview } from '../../types/api';
import { formatCount } from '../../utils/text';
import { ListGroup, ListRow, Notice } from '../common';

const BLOCKERS = [
  {
    countField: 'activeSpotCount',
    noun: 'active spot',
    icon: Grid2x2,
    section: 'razzes',
    explanation:
      'A spot is active while it could still be refunded: until its listing closes unfilled, or the seller is paid.',
  },
  {
    countField: 'openOrderCount',
    noun: 'open order',
    icon: Package,
    section: 'orders',
    explanation: 'An order is open until it is delivered or cancelled.',
  },
  {
    countField: 'filledListingCount',
    noun: 'full listing',
    icon: Tag,
    section: 'listings',
    explanation: 'A full listing becomes an order once its winner is selected.',
  },
] as const;

interface DeletionBlockersProps {
  preview: DeletionPreview;
  onOpenActivity: (section: ActivityTabParams['section']) => void;
}

export const DeletionBlockers = ({
  preview,
  onOpenActivity,
}: DeletionBlockersProps): JSX.Element => (
  <>
    <Notice
      tone="accent"
      icon={Hourglass}
      title="You can't delete your account yet"
      message="Money or an item is still on its way. Come back once these have finished."
    />
    <ListGroup title="Still in progress">
      {BLOCKERS.filter(({ countField }) => preview[countField] > 0).map(blocker => (
        <ListRow
          key={blocker.countField}
          icon={blocker.icon}
          tone="accent"
          title={formatCount(preview[blocker.countField], blocker.noun)}
          subtitle={blocker.explanation}
          onPress={() => onOpenActivity(blocker.section)}
        />
      ))}
    </ListGroup>
  </>
);
