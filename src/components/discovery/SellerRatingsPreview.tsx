import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import type { SellerProfile } from '../../types/api';
import { ListGroup, ListRow } from '../common';
import { RatingCard } from './RatingCard';
import { RatingDistribution } from './RatingDistribution';
import { SectionHeading } from './SectionHeading';

export const SellerRatingsPreview = ({ profile }: { profile: SellerProfile }): JSX.Element => {
  const navigation = useNavigation();
  if (profile.latestRating === null) {
    return (
      <>
        <SectionHeading title="Ratings" />
        <ListGroup>
          <ListRow
            icon={Star}
            tone="neutral"
            title="No ratings yet"
            subtitle="Buyers can rate an order once it's delivered."
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeading
        title="Ratings"
        onSeeAll={() => navigation.navigate('SellerRatings', { userId: profile.id })}
      />
      <RatingDistribution profile={profile} />
      <RatingCard rating={profile.latestRating} />
    </>
  );
};
