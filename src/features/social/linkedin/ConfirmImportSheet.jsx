import { useState } from 'react';

import { ChipsField, OptionField, useLabelOptions } from '../../../components';
import { Button, ListRow, RowGroup, Sheet, SwitchRow } from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';

const EMAIL_USES = [
  {
    value: 'other',
    label: 'Save, no mailings',
    hint: 'Saved under Other e-mails, which match archived mail and get no mailings.',
  },
  {
    value: 'main',
    label: 'Save for mailings',
    hint: 'Becomes the main address of contacts who have none, so campaigns can reach them.',
  },
  { value: 'none', label: 'Don’t save', hint: 'No e-mail address from the file is saved.' },
];

/** Says what `choices` will store, and asks for the options of POST /linkedin/import. */
export function ConfirmImportSheet({ choices, onConfirm, onClose }) {
  const isOnline = useIsOnline();
  const labelOptions = useLabelOptions();
  const [emailUse, setEmailUse] = useState('other');
  const [createsOrganizations, setCreatesOrganizations] = useState(true);
  const [labelIds, setLabelIds] = useState([]);
  const linkedCount = choices.filter((choice) => choice.contactId).length;
  const newCount = choices.length - linkedCount;
  const emailCount = choices.filter((choice) => choice.connection.email).length;

  return (
    <Sheet
      visible
      tall
      title={`Import ${formatCount(choices.length, 'person', 'people')}?`}
      subtitle="Your team will see that you know them."
      onClose={onClose}
      footer={
        <Button
          title={isOnline ? 'Import' : 'Importing needs a connection'}
          disabled={!isOnline}
          onPress={() => onConfirm({ choices, emailUse, createsOrganizations, labelIds })}
        />
      }
    >
      <RowGroup>
        {linkedCount > 0 ? (
          <ListRow
            icon="link-variant"
            tone="success"
            title={`Link ${formatCount(linkedCount, 'contact')}`}
            subtitle="A missing profile is added. Nothing is overwritten."
            subtitleLines={3}
          />
        ) : null}
        {newCount > 0 ? (
          <ListRow
            icon="account-plus-outline"
            tone="primary"
            title={`Add ${formatCount(newCount, 'contact')}`}
            subtitle="With you as their owner"
          />
        ) : null}
        {newCount > 0 ? (
          <SwitchRow
            icon="domain-plus"
            tone="primary"
            title="Add their employers"
            subtitle="Those not in Entente yet"
            subtitleLines={2}
            value={createsOrganizations}
            onValueChange={setCreatesOrganizations}
          />
        ) : null}
      </RowGroup>
      {emailCount > 0 ? (
        <ChipsField
          label={formatCount(emailCount, 'e-mail address', 'e-mail addresses')}
          hint={EMAIL_USES.find(({ value }) => value === emailUse).hint}
          options={EMAIL_USES}
          value={emailUse}
          onChange={setEmailUse}
        />
      ) : null}
      {newCount > 0 && labelOptions.length > 0 ? (
        <OptionField
          label="Labels for new contacts"
          icon="tag-outline"
          placeholder="None"
          multiple
          clearable
          options={labelOptions}
          value={labelIds}
          onChange={setLabelIds}
        />
      ) : null}
    </Sheet>
  );
}
