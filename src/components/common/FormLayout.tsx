import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { FormError } from './ErrorNotice';
import { ScrollContent } from './ScrollContent';

interface FormLayoutProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  successMessage: string;
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** The body of a form screen. It goes back once saved, and asks before discarding changes. */
export const FormLayout = <Values extends FieldValues>({
  form,
  submitLabel,
  successMessage,
  onSubmit,
  children,
}: FormLayoutProps<Values>): JSX.Element => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = useFormSubmit(form, async values => {
    await onSubmit(values);
    showSnackbar(successMessage);
    setIsSaved(true);
  });

  // An effect, because the discard dialog intercepts navigation until a render with `isSaved`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <ActionBar>
        <FormError control={form.control} />
        <Button label={submitLabel} requiresConnection onPress={submitForm} />
      </ActionBar>
      <DiscardDialog hasChanges={isDirty && !isSaved} />
    </>
  );
};

const DiscardDialog = ({ hasChanges }: { hasChanges: boolean }): JSX.Element => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      icon={Trash}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};
