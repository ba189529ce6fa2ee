import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Avatar, IconTile, Inline } from '../../design-system';
import { useAllRecords } from '../../sync';
import { COUNTRY_OPTIONS } from '../../utils/countries';
import { FormChipsField, FormSelectField } from './choiceFields';
import { FormTextField } from './FormTextField';

const MAX_LABELS_AS_CHIPS = 10;

/** Returns the active users, and the user `includedUserId` even when deactivated, as options. */
export function useUserOptions(includedUserId) {
  return useAllRecords('users')
    .filter((user) => user.active || user.id === includedUserId)
    .map((user) => ({
      value: user.id,
      label: user.name,
      leading: <Avatar id={user.id} name={user.name} />,
    }));
}

export function useLabelOptions() {
  return useAllRecords('labels').map((label) => ({
    value: label.id,
    label: label.name,
    leading: <IconTile icon="tag-outline" tone={label.color} />,
  }));
}

export function FormOwnerField({ name = 'ownerId', label = 'Owner', ...props }) {
  const options = useUserOptions(useWatch({ name }));

  return (
    <FormSelectField
      name={name}
      label={label}
      icon="account-outline"
      options={options}
      {...props}
    />
  );
}

/** Renders nothing in a workspace without labels. */
export function FormLabelsField({ name = 'labels', label = 'Labels' }) {
  const options = useLabelOptions();

  if (options.length === 0) {
    return null;
  }
  return options.length <= MAX_LABELS_AS_CHIPS ? (
    <FormChipsField name={name} label={label} options={options} multiple />
  ) : (
    <FormSelectField name={name} label={label} icon="tag-outline" options={options} multiple />
  );
}

export function FormCountryField({ name = 'country', label = 'Country', ...props }) {
  return (
    <FormSelectField
      name={name}
      label={label}
      icon="earth"
      options={COUNTRY_OPTIONS}
      clearable
      emptyValue=""
      {...props}
    />
  );
}

/** The fields of `addressShape`. */
export function FormAddressFields() {
  return (
    <>
      <FormTextField name="address" label="Street and number" type="name" />
      <Inline align="flex-start">
        <FormTextField name="postcode" label="Postcode" type="code" style={styles.postcode} />
        <FormTextField name="city" label="City" type="name" style={styles.city} />
      </Inline>
      <FormTextField name="region" label="Region" type="name" />
      <FormCountryField />
    </>
  );
}

const styles = StyleSheet.create({
  postcode: { flex: 2 },
  city: { flex: 3 },
});
