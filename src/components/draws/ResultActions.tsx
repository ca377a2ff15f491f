import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Listing } from '../../types/api';
import { Button, Column, Row, Text } from '../common';

export const ResultActions = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  const colors = useColors();
  const { id: listingId, orderId } = listing;

  if (listing.state === 'filled') {
    return (
      <Row justify="center" style={styles.pending}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="bodyStrong" color="onHeroSecondary">
          The result will appear here
        </Text>
      </Row>
    );
  }
  return (
    <Column gap={8}>
      {orderId !== null && (
        <Button
          label="View order"
          variant="gold"
          icon={Package}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      <Button
        label="View certificate"
        variant={orderId === null ? 'gold' : 'onHeroOutlined'}
        icon={ShieldCheck}
        onPress={() => navigation.navigate('Certificate', { listingId })}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  pending: { minHeight: 52 },
});
