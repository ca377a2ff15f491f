import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { ActionBar, Button, IconButton, QueryView, Screen, Text } from '../../components/common';
import { CertificateList } from '../../components/draws/CertificateList';
import { StackHeader } from '../../components/navigation/Header';
import { useShareText } from '../../hooks/useShareText';
import type { StackScreenProps } from '../../navigation/types';
import { useGetCertificateQuery } from '../../services/drawsApi';
import { useGetListingQuery } from '../../services/listingsApi';
import { combineQueries } from '../../utils/combineQueries';

export const CertificateScreen = ({
  navigation,
  route,
}: StackScreenProps<'Certificate'>): JSX.Element => {
  const { listingId } = route.params;
  const query = combineQueries({
    certificate: useGetCertificateQuery(listingId),
    listing: useGetListingQuery(listingId),
  });
  const shareText = useShareText();
  const shareButton = (
    <IconButton
      icon={Share2}
      label="Share"
      onPress={() =>
        shareText(`Check this result on Spotlot: spotlot://listings/${listingId}/certificate`)
      }
    />
  );

  return (
    <Screen
      header={<StackHeader title="Certificate" trailing={shareButton} />}
      offlineMessage="Reconnect to verify."
    >
      <QueryView query={query}>
        {data => (
          <>
            <CertificateList {...data} onRefresh={query.refetch} />
            <ActionBar>
              <Text variant="caption" color="textSecondary" align="center">
                Check this result on the provider's own page.
              </Text>
              <Button
                label="Verify"
                trailingIcon={ExternalLink}
                requiresConnection
                onPress={() => navigation.navigate('CertificateVerification', { listingId })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
