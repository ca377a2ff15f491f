import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useActivitySummary, useListEntriesInfiniteQuery } from '../../services/activityApi';
import type { Entry, EntryStatus } from '../../types/api';
import type { Option } from '../../types/option';
import { Chip, EmptyState, PagedList, Row } from '../common';
import { EntryCard } from './EntryCard';
import { UnseenResultsCard } from './UnseenResultsCard';

const STATUS_OPTIONS: Option<EntryStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'won', label: 'Won' },
  { value: 'ended', label: 'Ended' },
];

const EMPTY_STATES: Record<EntryStatus, { icon: LucideIcon; title: string; message: string }> = {
  active: {
    icon: Ticket,
    title: 'No active spots',
    message: "Pick spots on a listing and follow it here. If it doesn't fill, you're refunded.",
  },
  won: {
    icon: Trophy,
    title: 'No wins yet',
    message: 'When one of your spots is selected, the item and its certificate appear here.',
  },
  ended: {
    icon: Flag,
    title: 'Nothing has ended yet',
    message: 'Finished listings appear here, each with its result or your refund.',
  },
};

export const MyRazzesSection = (): JSX.Element => {
  const navigation = useNavigation();
  const [status, setStatus] = useState<EntryStatus>('active');
  const entriesQuery = useListEntriesInfiniteQuery(status);
  const unseenListingIds = useActivitySummary()?.unseenResultListingIds ?? [];
  const [nextUnseenListingId] = unseenListingIds;

  const openEntry = ({ listing }: Entry): void =>
    navigation.navigate(listing.state === 'drawn' ? 'DrawResult' : 'ListingDetail', {
      listingId: listing.id,
    });
  const browseAction = {
    label: 'Browse listings',
    icon: Search,
    onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
  };

  return (
    <>
      <Row role="radiogroup" aria-label="Status" isWrapping style={styles.filters}>
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </Row>
      <PagedList
        key={status}
        contentContainerStyle={styles.list}
        query={entriesQuery}
        ListHeaderComponent={
          nextUnseenListingId ? (
            <UnseenResultsCard
              resultCount={unseenListingIds.length}
              onReveal={() => navigation.navigate('DrawResult', { listingId: nextUnseenListingId })}
            />
          ) : null
        }
        renderItem={({ item }) => <EntryCard entry={item} onPress={() => openEntry(item)} />}
        emptyState={<EmptyState {...EMPTY_STATES[status]} action={browseAction} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  list: { paddingTop: 4 },
});
