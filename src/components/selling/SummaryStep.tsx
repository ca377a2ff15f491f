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
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Badge, Card, Column, Notice, Row, Text, TextButton, Touchable } from '../common';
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
  const spotPriceCents = earnings.estimate?.spotPriceCents;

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
        <CoverPhoto photos={photos} onPress={() => onEdit('photos')} />
        <Column gap={2}>
          <Text variant="title3">{listing.title}</Text>
          {spotPriceCents !== undefined && (
            <Text color="textSecondary">
              {formatCount(listing.spotCount, 'spot')} at {formatCents(spotPriceCents)} ·{' '}
              {formatCount(listing.durationDays, 'day')}
            </Text>
          )}
        </Column>
      </Card>
      <ItemDetailsCard listing={listing} action={renderEditButton('details')} />
      <SaleTermsCard
        listing={listing}
        currency={currency}
        spotPriceCents={spotPriceCents}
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

interface CoverPhotoProps {
  photos: FormPhoto[];
  onPress: () => void;
}

const CoverPhoto = ({ photos, onPress }: CoverPhotoProps): JSX.Element => {
  const [coverPhoto] = photos;
  const uploadedCount = photos.filter(photo => photo.url !== null).length;
  const countLabel =
    uploadedCount === photos.length
      ? formatCount(uploadedCount, 'photo')
      : `${uploadedCount} of ${photos.length} uploaded`;
  return (
    <Touchable aria-label="Edit photos" accessibilityHint={countLabel} onPress={onPress}>
      <Row align="flex-end" justify="space-between" style={styles.cover}>
        {coverPhoto && <FormPhotoImage photo={coverPhoto} />}
        <Badge label={countLabel} tone="surface" icon={Images} />
        <Badge label="Edit" tone="surface" icon={Pencil} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, padding: 8, borderRadius: radii.field, overflow: 'hidden' },
});
