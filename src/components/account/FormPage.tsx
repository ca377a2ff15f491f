import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  Column,
  FormError,
  IconCircle,
  Row,
  Screen,
  ScrollContent,
  Text,
  type ButtonProps,
} from '../common';
import { StackHeader } from '../navigation/Header';

interface FormPageProps<Values extends FieldValues> {
  title: string;
  icon: LucideIcon;
  heading: string;
  message: string;
  offlineMessage: string;
  control: Control<Values>;
  submitButton: ButtonProps;
  /** Shown below the card that holds `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with one short form: an introduction, a card of fields and the submit button. */
export const FormPage = <Values extends FieldValues>(props: FormPageProps<Values>): JSX.Element => (
  <Screen header={<StackHeader title={props.title} />} offlineMessage={props.offlineMessage}>
    <ScrollContent>
      <Row gap={12} align="flex-start" style={styles.introduction}>
        <IconCircle icon={props.icon} size={48} />
        <Column gap={4} isFlexible>
          <Text role="heading" variant="title2">
            {props.heading}
          </Text>
          <Text color="textSecondary">{props.message}</Text>
        </Column>
      </Row>
      <Card gap={16}>{props.children}</Card>
      {props.footer}
    </ScrollContent>
    <ActionBar>
      <FormError control={props.control} />
      <Button {...props.submitButton} />
    </ActionBar>
  </Screen>
);

const styles = StyleSheet.create({
  introduction: { marginVertical: 4 },
});
