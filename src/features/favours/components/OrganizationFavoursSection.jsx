import { useNavigation } from '@react-navigation/native';

import { Section } from '../../../design-system';
import { isBalanceEmpty } from '../balance';
import { useFavourBalance } from '../queries';
import { BalanceCards } from './BalanceCards';

export function OrganizationFavoursSection({ organization }) {
  const navigation = useNavigation();
  const scope = { organizationId: organization.id };
  const { data: balance } = useFavourBalance(scope);

  return isBalanceEmpty(balance) ? null : (
    <Section
      title="Favours"
      actionLabel="See all"
      actionAccessibilityLabel="See all favours"
      onAction={() => navigation.push('Favours', scope)}
    >
      <BalanceCards balance={balance} />
    </Section>
  );
}
