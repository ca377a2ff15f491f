import type { JSX } from 'react';
import {
  ActionBar,
  BrowserView,
  DetailRow,
  QueryView,
  Screen,
  Text,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import { useGetCertificateQuery } from '../../services/drawsApi';

/** The provider's page, above the certificate values that it should confirm. */
export const CertificateVerificationScreen = ({
  route,
}: StackScreenProps<'CertificateVerification'>): JSX.Element => {
  const query = useGetCertificateQuery(route.params.listingId);
  return (
    <Screen
      header={<StackHeader title="Verify certificate" />}
      offlineMessage="Reconnect to verify."
    >
      <QueryView query={query}>
        {certificate => (
          <>
            <BrowserView
              url={certificate.verificationUrl}
              failureMessage="This doesn't affect the result. Try again, or go back for the full certificate."
            />
            <ActionBar>
              <Text role="heading" variant="overline" color="textSecondary">
                Compare with the certificate
              </Text>
              <DetailRow label="Random result" value={String(certificate.randomValue)} />
              <DetailRow label="Serial number" value={String(certificate.serialNumber)} />
              <DetailRow label="Signed by" value={certificate.providerName} />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
