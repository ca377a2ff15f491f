import type { JSX, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { FormIntroduction, type FormIntroductionProps } from '../account/FormIntroduction';
import {
  ActionBar,
  Button,
  Card,
  Column,
  FormError,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../common';
import { StackHeader } from '../navigation/Header';

const STEP_COUNT = 3;

interface PasswordResetLayoutProps<Values extends FieldValues> extends FormIntroductionProps {
  stepNumber: number;
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

export const PasswordResetLayout = <Values extends FieldValues>({
  stepNumber,
  control,
  submitLabel,
  onSubmit,
  children,
  ...introduction
}: PasswordResetLayoutProps<Values>): JSX.Element => (
  <Screen
    header={
      <StackHeader title="Reset password">
        <StepProgress stepNumber={stepNumber} />
      </StackHeader>
    }
    offlineMessage="Reconnect to reset your password."
  >
    <ScrollContent>
      <FormIntroduction {...introduction} />
      <Card gap={16}>{children}</Card>
    </ScrollContent>
    <ActionBar>
      <FormError control={control} />
      <Button label={submitLabel} onPress={onSubmit} />
    </ActionBar>
  </Screen>
);

const StepProgress = ({ stepNumber }: { stepNumber: number }): JSX.Element => (
  <Row gap={12}>
    <Column isFlexible>
      <ProgressBar ratio={stepNumber / STEP_COUNT} color="progress" />
    </Column>
    <Text variant="caption" color="textSecondary">{`Step ${stepNumber} of ${STEP_COUNT}`}</Text>
  </Row>
);
