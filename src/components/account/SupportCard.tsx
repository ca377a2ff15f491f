import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { Linking } from 'react-native';
import { radii } from '../../config/theme';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useGetSupportDetailsQuery } from '../../services/accountApi';
import { Button, Card, SkeletonBlock, Text } from '../common';
import { CardHeading } from './CardHeading';

const SupportAddress = (): JSX.Element => {
  const showSnackbar = useSnackbar();
  const { currentData: support, isError, refetch } = useGetSupportDetailsQuery();

  if (support) {
    const composeEmail = (): Promise<unknown> =>
      Linking.openURL(`mailto:${support.email}`).catch(() =>
        showSnackbar(`No mail app opened. Write to ${support.email}.`, 'error'),
      );
    return (
      <>
        <Text selectable variant="bodyStrong" align="center">
          {support.email}
        </Text>
        <Button label="Email support" icon={Mail} isSmall onPress={composeEmail} />
      </>
    );
  }
  if (isError) {
    return (
      <>
        <Text color="textSecondary" align="center">
          {"Our email address didn't load."}
        </Text>
        <Button label="Try again" icon={RefreshCw} variant="outlined" isSmall onPress={refetch} />
      </>
    );
  }
  return <SkeletonBlock height={76} radius={radii.field} />;
};

export const SupportCard = (): JSX.Element => (
  <Card>
    <CardHeading
      icon={LifeBuoy}
      title="Still need help?"
      subtitle="Tell us your handle and the listing. We never ask for your password."
    />
    <SupportAddress />
  </Card>
);
