import { useNavigation } from '@react-navigation/native';
import { isPositive } from 'dinero.js';
import Calculator from 'lucide-react-native/icons/calculator';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import type { Money } from '../../../domain/money';
import { formatMoneyParts } from '../../../format/money';
import { selectAccountData } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Button } from '../../components/Button';
import { HeroFigure } from '../../components/HeroFigure';
import { IconParagraph } from '../../components/IconParagraph';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { useAppState } from '../../hooks/use-app';

const STEPS = [
  { icon: Wallet, title: 'Set the amount', text: 'The money you put behind the trade.' },
  { icon: Calculator, title: 'Get the size', text: 'See its margin and what stays free.' },
  { icon: ShieldCheck, title: 'Open it at IG', text: 'A saved plan sets its cover for you.' },
];

/** Shown until a market is chosen. The steps are left out once the user has saved a plan. */
export function PlanIntroduction({ freeFunds }: { freeFunds: Money }) {
  const navigation = useNavigation();
  const hasPlans = useAppState((state) => selectAccountData(state).plans.length > 0);
  return (
    <Stack gap={spacing.xl}>
      <Stack gap={spacing.lg}>
        <HeroFigure
          label="Free to trade"
          {...formatMoneyParts(freeFunds)}
          tone={isPositive(freeFunds) ? 'accent' : 'text'}
        />
        <Button label="Choose a market" onPress={() => navigation.navigate('MarketSearch')} />
      </Stack>
      {!hasPlans && (
        <View>
          <SectionHeader title="How it works" />
          {STEPS.map((step) => (
            <IconParagraph key={step.title} {...step} />
          ))}
        </View>
      )}
    </Stack>
  );
}
