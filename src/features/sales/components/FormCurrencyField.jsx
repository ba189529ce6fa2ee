import { useFormField } from '../../../components';
import { SelectField, SelectSheet, useDisclosure } from '../../../design-system';
import { useAllRecords, useWorkspace } from '../../../sync';
import { CURRENCY_OPTIONS } from '../../../utils/currencies';

/** The form field `currency`. The base currency and those with a rate are listed first. */
export function FormCurrencyField({ excludedCurrencies = [], ...fieldProps }) {
  const { value, error, setValue } = useFormField('currency');
  const sheet = useDisclosure();
  const usedCurrencies = [
    useWorkspace()?.currency,
    ...useAllRecords('exchange-rates').map((exchangeRate) => exchangeRate.currency),
  ];
  const options = CURRENCY_OPTIONS.filter((option) => !excludedCurrencies.includes(option.value));
  const isUsed = (option) => usedCurrencies.includes(option.value);

  return (
    <>
      <SelectField
        label="Currency"
        value={value}
        error={error}
        onPress={sheet.open}
        {...fieldProps}
      />
      <SelectSheet
        visible={sheet.isOpen}
        title="Currency"
        options={[...options.filter(isUsed), ...options.filter((option) => !isUsed(option))]}
        value={value}
        onChange={setValue}
        onClose={sheet.close}
      />
    </>
  );
}
