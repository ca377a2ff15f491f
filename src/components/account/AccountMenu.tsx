import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { JSX } from 'react';
import { ListGroup, ListRow } from '../common';
import { EmailSwitchRow } from './EmailSwitchRow';

export const AccountMenu = (): JSX.Element => {
  const navigation = useNavigation();
  return (
    <ListGroup title="Account">
      <ListRow
        icon={Gauge}
        title="Spending limits"
        subtitle="Set a limit or take a break"
        onPress={() => navigation.navigate('SpendingLimits')}
      />
      <EmailSwitchRow />
      <ListRow
        icon={KeyRound}
        title="Change password"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon={LifeBuoy}
        title="Help"
        subtitle="Rules, privacy and support"
        onPress={() => navigation.navigate('Help')}
      />
    </ListGroup>
  );
};
