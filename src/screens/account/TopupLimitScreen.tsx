import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { FormLayout, Notice, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { AmountCard, createDollarPreset } from '../../components/wallet/AmountCard';
import type { StackScreenProps } from '../../navigation/types';
import { useSetTopupLimitMutation } from '../../services/accountApi';
import { formatCents, formatCentsForInput, parseCents } from '../../utils/money';

const PRESETS = [50, 100, 250, 500].map(createDollarPreset);

export const TopupLimitScreen = ({ route }: StackScreenProps<'TopupLimit'>): JSX.Element => {
  const currentCents = route.params.limitCents;
  const [setTopupLimit] = useSetTopupLimitMutation();
  const form = useForm({
    defaultValues: { limitCents: currentCents === null ? '' : formatCentsForInput(currentCents) },
  });
  const limitCents = parseCents(useWatch({ control: form.control, name: 'limitCents' }));
  const isIncrease = currentCents !== null && limitCents !== null && limitCents > currentCents;

  return (
    <Screen
      header={<StackHeader title="Top-up limit" />}
      offlineMessage="Reconnect to change your limit."
    >
      <FormLayout
        form={form}
        submitLabel={limitCents === null ? 'Set limit' : `Set limit to ${formatCents(limitCents)}`}
        successMessage={isIncrease ? 'Higher limit scheduled' : 'Limit saved'}
        onSubmit={() => setTopupLimit({ limitCents }).unwrap()}
      >
        <FormIntroduction
          icon={Gauge}
          heading="Set your budget"
          message="Choose the most you can add to your wallet in any 30 days."
        />
        <AmountCard
          control={form.control}
          name="limitCents"
          label="30-day limit"
          hint="Pending top-ups count toward it."
          presets={PRESETS}
        />
        <Notice
          tone={isIncrease ? 'accent' : 'primary'}
          icon={Hourglass}
          title="Time to think it over"
          message="A new or lower limit applies right away. Raising or removing it takes 24 hours."
        />
      </FormLayout>
    </Screen>
  );
};
