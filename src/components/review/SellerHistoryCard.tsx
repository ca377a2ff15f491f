import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingReview } from '../../types/api';
import { formatHandle, formatInteger } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar, Card, DetailRow, Divider, ListRow, RatingSummary } from '../common';

export const SellerHistoryCard = ({ review }: { review: ListingReview }): JSX.Element => {
  const navigation = useNavigation();
  const { seller } = review.listing;
  const history = review.sellerHistory;

  const renderWarningRow = (label: string, count: number): JSX.Element => (
    <DetailRow
      label={label}
      value={formatInteger(count)}
      valueColor={count > 0 ? 'danger' : 'text'}
    />
  );

  return (
    <Card gap={8} style={styles.card}>
      <ListRow
        title={formatHandle(seller.handle)}
        subtitle={`Joined ${formatDate(seller.createdAt)}`}
        leading={<Avatar handle={seller.handle} />}
        trailing={<RatingSummary user={seller} />}
        onPress={() => navigation.navigate('MemberDetail', { userId: seller.id })}
      />
      <Divider />
      <DetailRow label="Approved listings" value={formatInteger(history.approvedListingCount)} />
      <DetailRow label="Completed sales" value={formatInteger(history.completedSaleCount)} />
      {renderWarningRow('Orders never shipped', history.unshippedOrderCount)}
      {renderWarningRow('Cancelled by staff', history.staffCancellationCount)}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
});
