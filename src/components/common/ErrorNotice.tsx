import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type JSX } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './Notice';

/** Renders nothing without a `message`. */
export const ErrorNotice = ({ message }: { message?: string | null }): JSX.Element | null => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Notice tone="danger" icon={CircleAlert} message={message} /> : null;
};

/** Shows a refusal from `useFormSubmit` that belongs to no field. */
export const FormError = <Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): JSX.Element => {
  const { errors } = useFormState({ control });
  return <ErrorNotice message={errors.root?.message} />;
};
