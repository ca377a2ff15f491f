import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { JSX } from 'react';
import { COUNTRY_LABELS } from '../../constants/labels';
import { useShareText } from '../../hooks/useShareText';
import type { Address, Order } from '../../types/api';
import { Card, Icon, Row, Text, TextButton } from '../common';

/** The order's shipping address or delivery email. It renders nothing until there is one. */
export const DestinationCard = ({ order }: { order: Order }): JSX.Element | null => {
  const navigation = useNavigation();
  const shareText = useShareText();
  const destination = order.address ? formatAddress(order.address) : order.deliveryEmail;
  if (destination === null) {
    return null;
  }
  const title = order.isDigital ? 'Delivery email' : 'Shipping address';
  return (
    <Card gap={8}>
      <Row justify="space-between" isWrapping>
        <Row>
          <Icon icon={order.isDigital ? Mail : MapPin} size={18} color="primary" />
          <Text role="heading" variant="headline">
            {title}
          </Text>
        </Row>
        {order.canEditAddress && (
          <TextButton
            label="Change"
            accessibilityLabel={`Change ${title.toLowerCase()}`}
            onPress={() => navigation.navigate('OrderAddress', { orderId: order.id })}
          />
        )}
        {order.canShip && (
          <TextButton
            label="Share"
            accessibilityLabel={`Share ${title.toLowerCase()}`}
            onPress={() => shareText(destination)}
          />
        )}
      </Row>
      <Text selectable>{destination}</Text>
    </Card>
  );
};

function formatAddress({
  recipientName,
  line1,
  line2,
  city,
  region,
  postalCode,
  country,
}: Address): string {
  const lines = [
    recipientName,
    line1,
    line2,
    `${city}, ${region} ${postalCode}`,
    COUNTRY_LABELS[country],
  ];
  return lines.filter(Boolean).join('\n');
}
