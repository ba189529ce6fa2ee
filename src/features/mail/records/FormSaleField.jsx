import { useWatch } from 'react-hook-form';

import { FormSelectField } from '../../../components';
import { useSaleOptions } from '../queries';

/** The form field `saleId`, among the sales of the field `organizationId`; hidden without any. */
export function FormSaleField() {
  const [organizationId, includedId] = useWatch({ name: ['organizationId', 'saleId'] });
  const options = useSaleOptions({ organizationId, includedId }).data ?? [];

  return options.length > 0 ? (
    <FormSelectField
      name="saleId"
      label="Sale"
      icon="handshake-outline"
      options={options}
      clearable
    />
  ) : null;
}
