import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import type { ActivityTabParams } from '../../screens/activity/params';
import type { DeletionPreview } from '../../types/api';
import { formatCount } from '../../utils/text';
import { ListGroup, ListRow, Notice } from '../common';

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
      {preview.activeSpotCount > 0 && (
        <ListRow
          icon={Grid2x2}
          tone="accent"
          title={formatCount(preview.activeSpotCount, 'active spot')}
          subtitle="A spot is active while it could still be refunded: until its listing closes unfilled, or the seller is paid."
          onPress={() => onOpenActivity('razzes')}
        />
      )}
      {preview.openOrderCount > 0 && (
        <ListRow
          icon={Package}
          tone="accent"
          title={formatCount(preview.openOrderCount, 'open order')}
          subtitle="An order is open until it is delivered or cancelled."
          onPress={() => onOpenActivity('orders')}
        />
      )}
      {preview.filledListingCount > 0 && (
        <ListRow
          icon={Tag}
          tone="accent"
          title={formatCount(preview.filledListingCount, 'full listing')}
          subtitle="A full listing becomes an order once its winner is selected."
          onPress={() => onOpenActivity('listings')}
        />
      )}
    </ListGroup>
  </>
);
