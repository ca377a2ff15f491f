import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, type JSX } from 'react';
import { getShippingRegionLabel } from '../../../constants/labels';
import { useCurrentUser } from '../../../contexts/CurrentUserContext';
import type { Listing } from '../../../types/api';
import { formatCents } from '../../../utils/money';
import { formatHandle } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { Avatar, ListGroup, ListRow, RatingSummary, type BottomSheetHandle } from '../../common';
import { SelectionSheet } from './SelectionSheet';

export const ListingFacts = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  const { isReviewer } = useCurrentUser();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const { seller, eventStartsAt } = listing;

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar handle={seller.handle} />}
          title={formatHandle(seller.handle)}
          subtitle={`Seller · ${getShippingRegionLabel(listing.shippingRegion, listing.currency)}`}
          trailing={<RatingSummary user={seller} />}
          onPress={
            seller.handle === null
              ? undefined
              : () => navigation.navigate('SellerProfile', { userId: seller.id })
          }
        />
        {eventStartsAt !== null && (
          <ListRow
            icon={CalendarDays}
            title={formatDateTime(eventStartsAt)}
            subtitle="Event starts, in your time zone"
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title="How selection works"
          subtitle="Independent, random and certified"
          onPress={() => sheetRef.current?.open()}
        />
        {/* A buyer sees this price on the Buy It Now button. */}
        {!listing.canBuy && (
          <ListRow
            icon={Zap}
            title={formatCents(listing.binPriceCents)}
            subtitle="Buy It Now price"
          />
        )}
        {isReviewer && !listing.isSeller && (
          <ListRow
            icon={ClipboardCheck}
            tone="accent"
            title="Reviewer tools"
            subtitle="Review, feature or cancel this listing"
            onPress={() => navigation.navigate('ReviewDetail', { listingId: listing.id })}
          />
        )}
      </ListGroup>
      <SelectionSheet ref={sheetRef} listing={listing} />
    </>
  );
};
