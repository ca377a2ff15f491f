import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Landmark from 'lucide-react-native/icons/landmark';
import type { JSX } from 'react';
import { ListGroup, ListRow } from '../common';

export const DeletionOptions = ({ hasBalance }: { hasBalance: boolean }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <ListGroup title="Before you go">
      {hasBalance && (
        <ListRow
          icon={Landmark}
          title="Check your payout method"
          subtitle="You can't change it afterwards"
          onPress={() => navigation.navigate('PayoutMethod')}
        />
      )}
      <ListRow
        icon={CirclePause}
        title="Take a break instead"
        subtitle="Pause buying and keep your account"
        onPress={() => navigation.navigate('SpendingLimits')}
      />
    </ListGroup>
  );
};
