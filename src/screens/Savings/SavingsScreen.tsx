import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import type { RootScreenProps } from '../../navigation/types';
import { selectMonthSavings } from '../../store/selectors/statsSelectors';
import { CreditSections } from './components/CreditSections';
import { SavingsOverview } from './components/SavingsOverview';

export function SavingsScreen({
  route,
  navigation,
}: RootScreenProps<'Savings'>): ReactElement {
  const { t } = useTranslation();
  const savings = useAppSelector(state =>
    selectMonthSavings(state, route.params.month),
  );
  const { month, credits } = useDelayedValue(savings);
  return (
    <Screen title={t('savings.title')} leading="back" isScrollable={false}>
      <CreditSections
        month={month}
        credits={credits}
        overview={
          <SavingsOverview
            savings={savings}
            onChangeMonth={newMonth =>
              navigation.setParams({ month: newMonth })
            }
          />
        }
      />
    </Screen>
  );
}
