import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { SectionHeader } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { isBalanceEmpty } from '../balance';
import { useFavourBalance, useFavours } from '../queries';
import { BalanceCards } from './BalanceCards';
import { FavourRow } from './FavourRow';
import { NoFavours } from './NoFavours';

export function ContactFavoursTab({ contact }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const scope = { contactId: contact.id };
  const query = useFavours(scope);
  const { data: balance } = useFavourBalance(scope);
  const addFavour = isReadOnly
    ? undefined
    : () => navigation.navigate('FavourEditor', { initialValues: scope });

  return (
    <DetailList
      query={query}
      entity="favours"
      header={
        isBalanceEmpty(balance) ? null : (
          <>
            <BalanceCards balance={balance} />
            <SectionHeader
              title="Favours"
              actionLabel="Add"
              actionAccessibilityLabel="Add favour"
              onAction={addFavour}
            />
          </>
        )
      }
      renderRow={(favour) => <FavourRow favour={favour} />}
      emptyState={<NoFavours compact onAdd={addFavour} />}
    />
  );
}
