import Dices from 'lucide-react-native/icons/dices';
import type { JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, EmptyState, QueryView, Screen, ScrollContent } from '../../components/common';
import { ResultBackdrop } from '../../components/draws/ResultBackdrop';
import { ResultReveal } from '../../components/draws/ResultReveal';
import { StackHeader } from '../../components/navigation/Header';
import { useColors } from '../../hooks/useColors';
import { usePolledListing } from '../../hooks/usePolledListing';
import type { StackScreenProps } from '../../navigation/types';

export const DrawResultScreen = ({
  navigation,
  route,
}: StackScreenProps<'DrawResult'>): JSX.Element => {
  const { listingId } = route.params;
  const query = usePolledListing(listingId);
  // This screen opens only after a listing has filled, so a live one in the cache is out of date.
  const currentData = query.currentData?.state === 'live' ? undefined : query.currentData;
  const isFull = currentData?.state === 'filled' || currentData?.state === 'drawn';
  const isLoading = currentData === undefined && !query.isError;
  const hasBackdrop = isFull || isLoading;

  return (
    <Screen
      header={
        hasBackdrop ? undefined : <StackHeader title="Result" onClose={() => navigation.goBack()} />
      }
      hasDarkTop={hasBackdrop}
      offlineMessage="Reconnect to see the result."
    >
      <QueryView query={{ ...query, currentData }} skeleton={<LoadingResult />}>
        {listing =>
          isFull ? (
            <ResultBackdrop>
              <ResultReveal listing={listing} />
            </ResultBackdrop>
          ) : (
            <ScrollContent>
              <EmptyState
                icon={Dices}
                title="No result"
                message="This listing closed without a selection, and every spot was refunded."
                action={{
                  label: 'View listing',
                  onPress: () => navigation.popTo('ListingDetail', { listingId }),
                }}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
};

const LoadingResult = (): JSX.Element => {
  const colors = useColors();
  return (
    <ResultBackdrop>
      <Column isFlexible justify="center">
        <ActivityIndicator accessibilityLabel="Loading" size="large" color={colors.accent} />
      </Column>
    </ResultBackdrop>
  );
};
