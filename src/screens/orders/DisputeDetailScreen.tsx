import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Scale from 'lucide-react-native/icons/scale';
import type { JSX } from 'react';
import {
  Avatar,
  Button,
  Card,
  DetailRow,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { DestinationCard } from '../../components/orders/DestinationCard';
import { DisputeCard } from '../../components/orders/DisputeCard';
import { DisputeDecisionBar } from '../../components/orders/DisputeDecisionBar';
import { ShipmentCard } from '../../components/orders/ShipmentCard';
import type { StackScreenProps } from '../../navigation/types';
import { useGetDisputeReviewQuery } from '../../services/ordersApi';
import type { DisputeReview, PublicUser } from '../../types/api';
import { formatCount, formatHandle, formatInteger } from '../../utils/text';
import { formatDate } from '../../utils/time';

export const DisputeDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'DisputeDetail'>): JSX.Element => {
  const query = useGetDisputeReviewQuery(route.params.orderId);

  const closeScreen = (): void => {
    // The reviewer may have left while the decision was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      header={<StackHeader title="Dispute" />}
      offlineMessage="Reconnect to decide this dispute."
    >
      <QueryView query={query}>
        {review => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {review.hasConflictOfInterest && review.order.dispute?.outcome === null && (
                <Notice
                  tone="accent"
                  icon={Scale}
                  message="You took part in this listing, so another reviewer has to decide."
                />
              )}
              {review.order.dispute && <DisputeCard dispute={review.order.dispute} />}
              <ShipmentCard order={review.order} />
              <ListingDescription review={review} />
              <DestinationCard order={review.order} />
              <Parties review={review} />
            </ScrollContent>
            <DisputeDecisionBar review={review} onDecided={closeScreen} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const ListingDescription = ({ review }: { review: DisputeReview }): JSX.Element => {
  const navigation = useNavigation();
  const { photoUrls } = review.order.listing;
  return (
    <Card gap={8}>
      <Text role="heading" variant="headline">
        As listed
      </Text>
      <DetailRow label="Condition" value={review.listingCondition} />
      <Text>{review.listingDescription || 'No description.'}</Text>
      <Button
        label={`View ${formatCount(photoUrls.length, 'photo')}`}
        variant="soft"
        icon={Images}
        isSmall
        isDisabled={photoUrls.length === 0}
        onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: 0 })}
      />
    </Card>
  );
};

const Parties = ({ review: { order, sellerHistory } }: { review: DisputeReview }): JSX.Element => {
  const completedSales = formatCount(sellerHistory.completedSaleCount, 'sale');
  const unshippedOrders = `${formatInteger(sellerHistory.unshippedOrderCount)} never shipped`;
  return (
    <ListGroup>
      <PartyRow
        user={order.buyer}
        subtitle={`Buyer · Joined ${formatDate(order.buyer.createdAt)}`}
      />
      <PartyRow user={order.seller} subtitle={`Seller · ${completedSales} · ${unshippedOrders}`} />
    </ListGroup>
  );
};

const PartyRow = ({ user, subtitle }: { user: PublicUser; subtitle: string }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar handle={user.handle} />}
      title={formatHandle(user.handle)}
      subtitle={subtitle}
      onPress={() => navigation.navigate('MemberDetail', { userId: user.id })}
    />
  );
};
