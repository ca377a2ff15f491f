import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import type { Listing } from '../../../types/api';
import { formatHandle } from '../../../utils/text';
import { Button, Column, HeroCard, Row, Text } from '../../common';
import { SpotMedal } from '../../draws/SpotMedal';

export const WinnerCard = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <HeroCard gap={16}>
      <Row gap={12}>
        <Column accessible gap={4} isFlexible>
          <Text variant="overline" color="accent">
            {listing.isWinner ? 'You won' : 'Winner'}
          </Text>
          <Text variant="title3" color="onHero">
            {formatHandle(listing.winnerHandle)}
          </Text>
          <Text color="onHeroSecondary">Spot {listing.winnerSpot} was picked at random.</Text>
        </Column>
        <SpotMedal spotNumber={listing.winnerSpot} />
      </Row>
      <Button
        label="View certificate"
        variant="onHero"
        icon={ShieldCheck}
        isSmall
        onPress={() => navigation.navigate('Certificate', { listingId: listing.id })}
      />
    </HeroCard>
  );
};
