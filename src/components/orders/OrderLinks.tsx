import { useNavigation } from '@react-navigation/native';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { Order } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { Avatar, ListGroup, ListRow } from '../common';

/** Renders nothing for a reviewer in the other currency, who cannot open these screens. */
export const OrderLinks = ({ order }: { order: Order }): JSX.Element | null => {
  const navigation = useNavigation();
  const { currency } = useCurrentUser();
  const { listing, listingId, seller } = order;
  if (listing.currency !== currency) {
    return null;
  }
  return (
    <ListGroup>
      {order.role !== 'seller' && seller.handle !== null && (
        <ListRow
          leading={<Avatar handle={seller.handle} />}
          title={formatHandle(seller.handle)}
          subtitle="Seller"
          onPress={() => navigation.navigate('SellerProfile', { userId: seller.id })}
        />
      )}
      <ListRow
        icon={Tag}
        title="View listing"
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
      />
      {order.source === 'draw' && (
        <ListRow
          icon={ShieldCheck}
          title="View certificate"
          onPress={() => navigation.navigate('Certificate', { listingId })}
        />
      )}
    </ListGroup>
  );
};

export const OrderHelpLinks = ({ order }: { order: Order }): JSX.Element => {
  const navigation = useNavigation();
  const orderId = order.id;
  return (
    <ListGroup>
      {order.canEditTracking && (
        <ListRow
          icon={Pencil}
          title={order.isDigital ? 'Correct transfer reference' : 'Correct tracking number'}
          onPress={() => navigation.navigate('ShipOrder', { orderId })}
        />
      )}
      {order.canDispute && (
        <ListRow
          icon={Flag}
          tone="danger"
          title="Report a problem"
          onPress={() => navigation.navigate('ReportProblem', { orderId })}
        />
      )}
      <ListRow
        icon={CircleHelp}
        title="Help and support"
        onPress={() => navigation.navigate('Help')}
      />
    </ListGroup>
  );
};
