import { useFormContext, useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormRecordField,
  FormSelectField,
  FormTextField,
} from '../../../components';
import { Chip, ChipRow, Stack } from '../../../design-system';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useDocumentCategories, useSaleOptions } from '../queries';
import { SUGGESTED_CATEGORIES } from '../schema';

const LINKED_TYPE_OPTIONS = Object.entries(RECORD_KINDS).map(([value, { label }]) => ({
  value,
  label,
}));

/** The fields of documentSchema. */
export function DocumentFields({ showsLink }) {
  return (
    <>
      <FormTextField name="title" label="Title" icon="format-title" />
      <CategoryField />
      {showsLink ? <LinkFields /> : null}
    </>
  );
}

function CategoryField() {
  const { setValue } = useFormContext();
  const selectedCategory = useWatch({ name: 'category' });
  const usedCategories = useDocumentCategories().data ?? [];
  const categories = [...new Set([...SUGGESTED_CATEGORIES, ...usedCategories])];

  return (
    <Stack gap="xs">
      <FormTextField
        name="category"
        label="Category"
        icon="folder-outline"
        placeholder="Choose one or type your own"
        isLast
      />
      <ChipRow bleed>
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            selected={category === selectedCategory}
            onPress={() =>
              setValue('category', category === selectedCategory ? '' : category, {
                shouldDirty: true,
              })
            }
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

function LinkFields() {
  const { setValue } = useFormContext();
  const [linkedType, linkedId] = useWatch({ name: ['linkedType', 'linkedId'] });
  const saleOptions = useSaleOptions(linkedId, { skip: linkedType !== 'sale' }).data ?? [];
  const type = RECORD_KINDS[linkedType];

  return (
    <>
      <FormChipsField
        name="linkedType"
        label="Belongs to"
        options={LINKED_TYPE_OPTIONS}
        onValueChange={(value) => value !== linkedType && setValue('linkedId', null)}
      />
      {linkedType === 'sale' ? (
        <FormSelectField
          name="linkedId"
          label={type.label}
          icon={type.icon}
          options={saleOptions}
          emptyMessage="There are no open sales."
        />
      ) : null}
      {type && linkedType !== 'sale' ? (
        <FormRecordField key={linkedType} name="linkedId" label={type.label} entity={type.entity} />
      ) : null}
    </>
  );
}
