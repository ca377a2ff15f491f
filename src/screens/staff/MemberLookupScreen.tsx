import Eye from 'lucide-react-native/icons/eye';
import Search from 'lucide-react-native/icons/search';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  FormError,
  FormTextField,
  Notice,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useLookUpMemberMutation } from '../../services/staffApi';

export const MemberLookupScreen = ({
  navigation,
}: StackScreenProps<'MemberLookup'>): JSX.Element => {
  const [lookUpMember] = useLookUpMemberMutation();
  const form = useForm({ defaultValues: { handleOrEmail: '' } });

  const submitForm = useFormSubmit(form, async values => {
    const member = await lookUpMember(values).unwrap();
    Keyboard.dismiss();
    navigation.navigate('MemberDetail', { userId: member.id });
  });

  return (
    <Screen
      header={<StackHeader title="Find a member" />}
      offlineMessage="Reconnect to look up a member."
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="handleOrEmail"
            label="Handle or email"
            hint="Enter the whole handle or email address."
            rules={{ required: 'Enter a handle or email.' }}
            icon={Search}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="search"
            onSubmitEditing={() => void submitForm()}
          />
        </Card>
        <Notice
          icon={Eye}
          title="Views are recorded"
          message="Opening a member's account adds an entry to the audit log."
        />
      </ScrollContent>
      <ActionBar>
        <FormError control={form.control} />
        <Button label="Find member" requiresConnection onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
};
