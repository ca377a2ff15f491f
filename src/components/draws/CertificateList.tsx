import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type JSX } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useShareText } from '../../hooks/useShareText';
import type { Certificate } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Chip, Column, Row, Text, TextButton } from '../common';
import { CertificateCard, type CertificateData } from './CertificateCard';
import { CertificateEntryRow } from './CertificateEntryRow';

interface CertificateListProps extends CertificateData {
  onRefresh: () => unknown;
}

/** The certificate, followed by its entries in a virtualised list. */
export const CertificateList = ({
  certificate,
  listing,
  onRefresh,
}: CertificateListProps): JSX.Element => {
  const refreshControl = useRefreshControl(onRefresh);
  const [isFilteredToOwn, setIsFilteredToOwn] = useState(false);
  const { entries, randomValue } = certificate;
  const ownEntries = entries.filter(entry => entry.isOwn);

  return (
    <FlatList
      data={isFilteredToOwn ? ownEntries : entries}
      keyExtractor={entry => String(entry.spotNumber)}
      // Android's default, true, stops text in the list from being selected.
      removeClippedSubviews={false}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={styles.header}>
          <CertificateCard certificate={certificate} listing={listing} />
          <EntriesIntroduction entries={entries} />
          {ownEntries.length > 0 && (
            <Row role="radiogroup" aria-label="Entries" isWrapping>
              <Chip
                label={`All ${formatInteger(entries.length)}`}
                isSelected={!isFilteredToOwn}
                onPress={() => setIsFilteredToOwn(false)}
              />
              <Chip
                label={`Your ${formatInteger(ownEntries.length)}`}
                isSelected={isFilteredToOwn}
                onPress={() => setIsFilteredToOwn(true)}
              />
            </Row>
          )}
        </Column>
      }
      renderItem={({ item: entry }) => (
        <CertificateEntryRow entry={entry} isWinning={entry.spotNumber === randomValue} />
      )}
    />
  );
};

const EntriesIntroduction = ({ entries }: Pick<Certificate, 'entries'>): JSX.Element => {
  const shareText = useShareText();
  // Exactly the text whose SHA-256 is `entriesHash`.
  const shareEntries = (): void =>
    shareText(entries.map(entry => `${entry.spotNumber},${entry.purchaseTxnId}\n`).join(''));
  return (
    <Column gap={4} style={styles.introduction}>
      <Row justify="space-between">
        <Text role="heading" variant="title3">
          Entries
        </Text>
        <TextButton
          label="Export"
          accessibilityLabel="Export entries"
          icon={Share2}
          onPress={shareEntries}
        />
      </Row>
      <Text color="textSecondary">
        Each spot, with the payment that bought it. The signed entries hash is the SHA-256 of this
        list as exported, so any later change would show.
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  header: { paddingBottom: 6 },
  introduction: { marginTop: 8 },
});
