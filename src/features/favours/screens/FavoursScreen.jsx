import { useState } from 'react';

import { OfflineBanner, PagedList } from '../../../components';
import { Chip, ChipRow, FloatingButton, Header, Screen, Stack } from '../../../design-system';
import { useIsReadOnly, useRecord } from '../../../sync';
import { formatMonthYear } from '../../../utils/format';
import { isBalanceEmpty } from '../balance';
import { BalanceCards } from '../components/BalanceCards';
import { FavourRow } from '../components/FavourRow';
import { NoFavours } from '../components/NoFavours';
import { useFavourBalance, useFavours, useFavourYears } from '../queries';

/** The favours of one year: everyone's, or with the route's `organizationId` those of its people. */
export function FavoursScreen({ navigation, route }) {
  const organizationId = route.params?.organizationId;
  const isReadOnly = useIsReadOnly();
  const { data: organization } = useRecord('organizations', organizationId);
  const { data: years = [] } = useFavourYears({ organizationId });
  const [chosenYear, setChosenYear] = useState(null);
  const year = years.includes(chosenYear)
    ? chosenYear
    : (years[0] ?? `${new Date().getFullYear()}`);
  const query = useFavours({ organizationId, year });
  const { data: balance } = useFavourBalance({ organizationId, year });
  const addFavour = isReadOnly ? undefined : () => navigation.navigate('FavourEditor');

  return (
    <Screen>
      <Header title="Favours" subtitle={organization?.name} />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      {years.length > 0 ? (
        <ChipRow>
          {years.map((option) => (
            <Chip
              key={option}
              label={option}
              selected={option === year}
              onPress={() => setChosenYear(option)}
            />
          ))}
        </ChipRow>
      ) : null}
      <PagedList
        query={query}
        entity="favours"
        resetKey={year}
        hasFloatingButton
        header={isBalanceEmpty(balance) ? null : <BalanceCards balance={balance} />}
        getSectionTitle={(favour) => formatMonthYear(favour.date)}
        renderRow={(favour) => <FavourRow favour={favour} showsContact />}
        emptyState={<NoFavours onAdd={addFavour} />}
      />
      {addFavour && years.length > 0 ? (
        <FloatingButton label="Add favour" onPress={addFavour} />
      ) : null}
    </Screen>
  );
}
