import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField, UnsyncedMarker, useDeleteRecord, useSaveRecord } from '../../../components';
import { ListRow } from '../../../design-system';
import { useAllRecords, useWorkspace } from '../../../sync';
import { getCurrencyName } from '../../../utils/currencies';
import { formatRelativeDay, joinParts } from '../../../utils/format';
import { formatDecimal, formatDecimalInput } from '../../../utils/moneyFormat';
import { FormCurrencyField } from '../components/FormCurrencyField';
import { FormSheet } from '../components/FormSheet';
import { SettingsListScreen } from '../components/settings/SettingsListScreen';
import { WaitingScreen } from '../components/StateScreens';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { exchangeRateSchema } from '../schema';

const TITLE = 'Exchange rates';

export function ExchangeRatesScreen() {
  const { canManage } = useSalesPermissions();
  const baseCurrency = useWorkspace()?.currency;
  const [edited, setEdited] = useState(null);

  if (!baseCurrency) {
    return <WaitingScreen title={TITLE} />;
  }
  return (
    <SettingsListScreen
      entity="exchange-rates"
      title={TITLE}
      description={`Totals are in ${baseCurrency}. Open sales follow these rates; a closed sale keeps the rate that it closed at.`}
      emptyState={{ icon: 'swap-horizontal', title: 'No rates yet' }}
      addLabel="Add a rate"
      onAdd={canManage ? () => setEdited({ exchangeRate: null }) : undefined}
      renderRow={(exchangeRate) => (
        <ListRow
          icon="swap-horizontal"
          tone="info"
          title={`1 ${exchangeRate.currency} = ${formatDecimal(exchangeRate.rate)} ${baseCurrency}`}
          subtitle={joinParts(
            getCurrencyName(exchangeRate.currency),
            exchangeRate.updatedAt && `Set ${formatRelativeDay(exchangeRate.updatedAt)}`,
          )}
          trailing={<UnsyncedMarker id={exchangeRate.id} />}
          showChevron={canManage}
          onPress={canManage ? () => setEdited({ exchangeRate }) : undefined}
        />
      )}
    >
      {edited ? (
        <RateSheet {...edited} baseCurrency={baseCurrency} onClose={() => setEdited(null)} />
      ) : null}
    </SettingsListScreen>
  );
}

function RateSheet({ exchangeRate, baseCurrency, onClose }) {
  const saveRecord = useSaveRecord('exchange-rates', exchangeRate);
  const deleteWithUndo = useDeleteRecord('exchange-rates');
  const takenCurrencies = useAllRecords('exchange-rates').map(({ currency }) => currency);

  return (
    <FormSheet
      title={exchangeRate ? getCurrencyName(exchangeRate.currency) : 'New rate'}
      schema={exchangeRateSchema}
      defaultValues={{
        currency: exchangeRate?.currency ?? null,
        rate: exchangeRate ? formatDecimalInput(exchangeRate.rate) : '',
      }}
      onSubmit={saveRecord}
      onRemove={exchangeRate ? () => deleteWithUndo(exchangeRate, 'Rate removed') : undefined}
      onClose={onClose}
    >
      {exchangeRate ? null : (
        <FormCurrencyField excludedCurrencies={[baseCurrency, ...takenCurrencies]} />
      )}
      <RateField baseCurrency={baseCurrency} />
    </FormSheet>
  );
}

function RateField({ baseCurrency }) {
  const currency = useWatch({ name: 'currency' });
  const label = `${baseCurrency} for 1 ${currency ?? 'unit'}`;

  return <FormTextField name="rate" label={label} type="decimal" isLast />;
}
