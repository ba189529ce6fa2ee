import { useState } from 'react';

import { OfflineBanner, OptionField } from '../../../components';
import {
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  SegmentedControl,
} from '../../../design-system';
import { useSelectionOptions } from '../../queries';
import { CheckCard } from '../components/CheckCard';
import { AddressFields, LayoutFields, TemplateField } from '../components/OptionFields';
import { PrintoutFooter } from '../components/PrintoutFooter';
import { usePrintoutCheck } from '../queries';
import { usePrintoutOptions } from '../usePrintoutOptions';

const KIND_OPTIONS = [
  { value: 'label', label: 'Labels' },
  { value: 'letter', label: 'Letters' },
];

/** Optional route parameters: a `selection` with its `name`, and the `kind` to start with. */
export function PrintoutScreen({ navigation, route }) {
  const recipientOptions = useSelectionOptions(route.params);
  const [recipientKey, setRecipientKey] = useState(null);
  const recipients =
    recipientOptions.find(({ value }) => value === recipientKey) ?? recipientOptions[0];
  const options = usePrintoutOptions(recipients.selection, route.params?.kind);
  const check = usePrintoutCheck(options.request, { skip: options.request === null });
  const needsTemplate = options.request === null && !options.isLoading;
  const outcome = options.request && !check.error ? check.currentData : undefined;

  return (
    <Screen>
      <Header title="Labels and letters" />
      <ScreenScrollView>
        <OfflineBanner />
        <SegmentedControl options={KIND_OPTIONS} value={options.kind} onChange={options.setKind} />
        {needsTemplate ? (
          <EmptyState
            icon="file-document-outline"
            title="No letter templates yet"
            message="Write a letter once, and print it for one contact or for a whole list."
            actionLabel="Write a letter"
            onAction={() => navigation.navigate('TemplateEditor', { kind: 'letter' })}
          />
        ) : (
          <>
            <CheckCard check={check} options={options} />
            <OptionField
              label="Recipients"
              icon="account-multiple-outline"
              options={recipientOptions}
              value={recipients.value}
              onChange={setRecipientKey}
            />
            <TemplateField options={options} />
            <LayoutFields options={options} />
            {recipients.selection.entity === 'org' ? null : <AddressFields options={options} />}
          </>
        )}
      </ScreenScrollView>
      {needsTemplate ? null : (
        <PrintoutFooter options={options} printableCount={outcome?.printableCount ?? 0} />
      )}
    </Screen>
  );
}
