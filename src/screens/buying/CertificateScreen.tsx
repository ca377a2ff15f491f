import ExternalLink from 'lucide-react-native/icons/external-link';
import type { JSX } from 'react';
import { ActionBar, Button, QueryView, Screen, Text } from '../../components/common';
import { CertificateList } from '../../components/draws/CertificateList';
import { StackHeader } from '../../components/navigation/Header';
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

  return (
    <Screen header={<StackHeader title="Certificate" />} offlineMessage="Reconnect to verify.">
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
