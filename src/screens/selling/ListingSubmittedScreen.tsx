import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import {
  ActionBar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';

export const ListingSubmittedScreen = ({
  navigation,
  route,
}: StackScreenProps<'ListingSubmitted'>): JSX.Element => {
  const { listingId } = route.params;
  return (
    <Screen
      header={<StackHeader title="Create listing" onClose={() => navigation.goBack()} />}
      offlineMessage="Your listing was received."
    >
      <ScrollContent>
        <EmptyState
          icon={Check}
          title="Submitted for review"
          message="Buyers will see your listing as soon as we approve it. Until then you can withdraw it."
        />
        <ListGroup title="What happens next">
          <ListRow icon={Bell} title="We let you know" subtitle="Approval starts the countdown" />
          <ListRow
            icon={Truck}
            title="You ship when it sells"
            subtitle="Within 7 days of getting the address"
          />
          <ListRow
            icon={Wallet}
            tone="accent"
            title="You get paid"
            subtitle="On delivery, or 14 days after you ship"
          />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          label="View My Listings"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Activity', params: { section: 'listings' } })
          }
        />
        <Row align="stretch">
          <Button
            label="List similar"
            icon={Copy}
            variant="soft"
            isSmall
            isFlexible
            onPress={() => navigation.replace('CreateListing', { listingId, mode: 'duplicate' })}
          />
          <Button
            label="New listing"
            icon={Plus}
            variant="soft"
            isSmall
            isFlexible
            onPress={() => navigation.replace('CreateListing')}
          />
        </Row>
      </ActionBar>
    </Screen>
  );
};
