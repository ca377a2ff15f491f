import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { GUTTER, radii } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import type { Certificate, Listing } from '../../types/api';
import { formatCount, formatHandle } from '../../utils/text';
import { formatZonedDateTime } from '../../utils/time';
import {
  Badge,
  Card,
  Column,
  DetailRow,
  Divider,
  HeroSurface,
  Icon,
  Row,
  Text,
  Touchable,
} from '../common';
import { ListingRow } from '../listings/ListingRow';
import { CertificateSeal } from './CertificateSeal';
import { CodeBlock } from './CodeBlock';

const MAX_SEAL_SIZE = 132;

export interface CertificateData {
  certificate: Certificate;
  listing: Listing;
}

export const CertificateCard = ({ certificate, listing }: CertificateData): JSX.Element => (
  <Card gap={0} style={styles.card}>
    <CertificateHeading spotNumber={certificate.randomValue} />
    <Column style={styles.section}>
      <ListingLink listing={listing} />
      <Divider />
      <DetailRow
        label="Random result"
        value={`${certificate.randomValue}, from 1 to ${listing.spotCount}`}
      />
      {listing.winnerUserId !== null && (
        <DetailRow
          label="Winner"
          value={formatHandle(listing.winnerHandle) + (listing.isWinner ? ' (you)' : '')}
        />
      )}
      <DetailRow label="Signed by" value={certificate.providerName} />
      <DetailRow label="Serial number" value={String(certificate.serialNumber)} />
      <DetailRow label="Completed" value={formatZonedDateTime(certificate.completedAt)} />
    </Column>
    <DashedDivider />
    <Column style={styles.section}>
      <CodeBlock label="Signature" text={certificate.signature} />
      <CodeBlock label="Signed result data" text={certificate.rawResult} />
      <CodeBlock label="Single-use ticket" text={certificate.ticketId} />
      <CodeBlock label="Entries hash" text={certificate.entriesHash} />
    </Column>
  </Card>
);

const CertificateHeading = ({ spotNumber }: { spotNumber: number }): JSX.Element => {
  const sealSize = Math.min(MAX_SEAL_SIZE, useWindowDimensions().width / 3);
  return (
    <HeroSurface style={[styles.section, styles.heading]}>
      <Row>
        <Column gap={8} align="flex-start" isFlexible>
          <Text variant="overline" color="accent">
            Selection certificate
          </Text>
          <Text role="heading" variant="title2" color="onHero">
            Spot {spotNumber} was picked at random
          </Text>
          <Badge tone="onHero" icon={ShieldCheck} label="Digitally signed" />
        </Column>
        <CertificateSeal spotNumber={spotNumber} size={sealSize} />
      </Row>
    </HeroSurface>
  );
};

const ListingLink = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
      <ListingRow
        listing={listing}
        subtitle={`All ${formatCount(listing.spotCount, 'spot')} sold`}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      />
    </Touchable>
  );
};

// Drawn as SVG, because iOS cannot dash a border on one side only.
const DashedDivider = (): JSX.Element => {
  const colors = useColors();
  return (
    <Svg width="100%" height={2}>
      <Line
        x1="0"
        x2="100%"
        y1="1"
        y2="1"
        stroke={colors.borderStrong}
        strokeOpacity={0.55}
        strokeDasharray="4 5"
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.sheet },
  section: { padding: GUTTER },
  heading: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
