import { Stack } from '../../navigation/stack';
import { CertificateScreen } from './CertificateScreen';
import { CertificateVerificationScreen } from './CertificateVerificationScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { DrawResultScreen } from './DrawResultScreen';
import { ListingDetailScreen } from './ListingDetailScreen';
import { SpotPickerScreen } from './SpotPickerScreen';

export const buyingRoutes = (
  <>
    <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <Stack.Screen name="SpotPicker" component={SpotPickerScreen} />
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="DrawResult" component={DrawResultScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Certificate" component={CertificateScreen} />
    <Stack.Screen name="CertificateVerification" component={CertificateVerificationScreen} />
  </>
);
