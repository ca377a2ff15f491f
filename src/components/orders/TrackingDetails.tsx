import ExternalLink from 'lucide-react-native/icons/external-link';
import type { JSX } from 'react';
import { Linking } from 'react-native';
import { radii } from '../../config/theme';
import { CARRIER_LABELS } from '../../constants/orderLabels';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { createStylesHook } from '../../hooks/useColors';
import type { Order } from '../../types/api';
import { Button, Column, Divider, Row, Text } from '../common';

export const TrackingDetails = ({ order }: { order: Order }): JSX.Element | null => {
  const styles = useStyles();
  const { carrier, trackingNo, isDigital } = order;
  if (carrier === null || trackingNo === null) {
    return null;
  }
  return (
    <Row gap={12} align="stretch" style={styles.panel}>
      <Column accessible gap={2}>
        <Text variant="caption" color="textSecondary">
          {isDigital ? 'Delivery' : 'Carrier'}
        </Text>
        <Text variant="bodyStrong">{CARRIER_LABELS[carrier]}</Text>
      </Column>
      <Divider />
      <Column accessible gap={2} isFlexible>
        <Text variant="caption" color="textSecondary">
          {isDigital ? 'Transfer reference' : 'Tracking number'}
        </Text>
        <Text variant="bodyStrong" selectable>
          {trackingNo}
        </Text>
      </Column>
    </Row>
  );
};

/** Leaves the app, so that the carrier's own app opens when it is installed. */
export const TrackingButton = ({ order }: { order: Order }): JSX.Element | null => {
  const showSnackbar = useSnackbar();
  const { carrier, trackingUrl } = order;
  if (carrier === null || trackingUrl === null) {
    return null;
  }
  const openTrackingPage = (): Promise<unknown> =>
    Linking.openURL(trackingUrl).catch(() =>
      showSnackbar("We couldn't open the tracking page.", 'error'),
    );
  return (
    <Button
      label={`Track with ${CARRIER_LABELS[carrier]}`}
      variant="soft"
      trailingIcon={ExternalLink}
      isSmall
      onPress={openTrackingPage}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  panel: { padding: 12, borderRadius: radii.field, backgroundColor: colors.background },
}));
