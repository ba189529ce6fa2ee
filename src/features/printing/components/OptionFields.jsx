import { StyleSheet } from 'react-native';

import { ChipsField, OptionField } from '../../../components';
import { Inline, RowGroup, SelectField, SwitchRow, useDisclosure } from '../../../design-system';
import { TemplatePicker } from '../../templates';
import { SHEET_OPTIONS } from '../sheets';
import { StartPositionField } from './StartPositionField';

const ADDRESS_OPTIONS = [
  { value: 'work', label: 'Work address', icon: 'domain' },
  { value: 'own', label: 'Own address', icon: 'home-outline' },
];

const WINDOW_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function TemplateField({ options: { kind, template, setTemplateId } }) {
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        label="Template"
        icon="file-document-edit-outline"
        value={template?.name ?? (kind === 'label' ? 'Name and address' : undefined)}
        onPress={picker.open}
      />
      <TemplatePicker
        visible={picker.isOpen}
        kind={kind}
        onSelect={({ id }) => setTemplateId(id)}
        onClose={picker.close}
      />
    </>
  );
}

export function LayoutFields({ options }) {
  const { kind, settings, changeSettings, startPosition, setStartPosition } = options;

  if (kind === 'letter') {
    return (
      <ChipsField
        label="Envelope window"
        options={WINDOW_OPTIONS}
        value={settings.windowSide}
        onChange={(windowSide) => changeSettings({ windowSide })}
      />
    );
  }
  return (
    <Inline align="flex-start">
      <OptionField
        label="Sheet"
        options={SHEET_OPTIONS}
        value={settings.sheet}
        onChange={(sheet) => changeSettings({ sheet })}
        style={styles.wide}
      />
      <StartPositionField
        sheetCode={settings.sheet}
        value={startPosition}
        onChange={setStartPosition}
        style={styles.half}
      />
    </Inline>
  );
}

export function AddressFields({ options: { settings, changeSettings } }) {
  const otherSource = settings.addressSource === 'work' ? 'own' : 'work';

  return (
    <>
      <ChipsField
        label="Send to"
        options={ADDRESS_OPTIONS}
        value={settings.addressSource}
        onChange={(addressSource) => changeSettings({ addressSource })}
      />
      <RowGroup>
        <SwitchRow
          title={`Otherwise their ${otherSource} address`}
          subtitle={`When there is no ${settings.addressSource} address`}
          value={settings.usesOtherAddress}
          onValueChange={(usesOtherAddress) => changeSettings({ usesOtherAddress })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, wide: { flex: 1.4 } });
