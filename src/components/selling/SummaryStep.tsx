import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../config/theme';
import type { ListingStep } from '../../constants/listingForm';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useEarningsEstimate } from '../../hooks/useEarningsEstimate';
import type { FormPhoto, ListingFormValues } from '../../types/listingForm';
import { toListingInput } from '../../utils/listingForm';
import { formatCount } from '../../utils/text';
import { Badge, Card, Notice, Row, Text, TextButton } from '../common';
import { EarningsCard } from './EarningsCard';
import { FormPhotoImage } from './FormPhotoImage';
import { ItemDetailsCard, SaleTermsCard } from './ListingTerms';

interface SummaryStepProps {
  values: ListingFormValues;
  photos: FormPhoto[];
  onEdit: (step: ListingStep) => void;
}

export const SummaryStep = ({ values, photos, onEdit }: SummaryStepProps): JSX.Element => {
  const { currency } = useCurrentUser();
  const earnings = useEarningsEstimate(values);
  const listing = toListingInput(values, photos);
  const [coverPhoto] = photos;
  const uploadedCount = listing.photoUrls.length;
  const photoLabel =
    uploadedCount === photos.length
      ? formatCount(uploadedCount, 'photo')
      : `${uploadedCount} of ${photos.length} uploaded`;

  const renderEditButton = (step: ListingStep): JSX.Element => (
    <TextButton
      label="Edit"
      accessibilityLabel={`Edit ${step}`}
      icon={Pencil}
      onPress={() => onEdit(step)}
    />
  );

  return (
    <>
      <Card>
        <Row align="flex-end" style={styles.cover}>
          {coverPhoto && <FormPhotoImage photo={coverPhoto} />}
          <Badge label={photoLabel} tone="hero" icon={Images} />
        </Row>
        <Text variant="title3">{listing.title}</Text>
      </Card>
      <ItemDetailsCard listing={listing} action={renderEditButton('details')} />
      <SaleTermsCard
        listing={listing}
        currency={currency}
        spotPriceCents={earnings.estimate?.spotPriceCents}
        action={renderEditButton('pricing')}
      />
      {earnings.estimate && <EarningsCard {...earnings} />}
      <Notice
        icon={ShieldCheck}
        title="We review every listing"
        message="Once it's approved it goes live and can't be edited. If it doesn't fill, buyers are refunded and you keep the item."
      />
    </>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, padding: 8, borderRadius: radii.field, overflow: 'hidden' },
});
