import { OptionField } from '../../../components';
import { SegmentedControl } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { RECORD_KIND_OPTIONS } from '../../../utils/recordKinds';
import { ENCODING_OPTIONS } from '../fileTypes';

/** The choices that decide how a file is read: its kind of record, its sheet and its encoding. */
export function FileOptions({ entity, options, preview, onChange }) {
  const { role } = useCurrentUser();
  const entityOptions = RECORD_KIND_OPTIONS.filter(
    ({ value }) => value !== 'sale' || role !== 'marketing',
  );
  const changeOptions = (changes) => onChange({ entity, options: { ...options, ...changes } });

  return (
    <>
      <SegmentedControl
        label="What the file holds"
        options={entityOptions}
        value={entity}
        onChange={(nextEntity) => onChange({ entity: nextEntity, options })}
      />
      {preview.sheetNames.length > 1 ? (
        <OptionField
          label="Sheet"
          icon="table"
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={options.sheetName ?? preview.sheetName}
          onChange={(sheetName) => changeOptions({ sheetName })}
        />
      ) : null}
      {preview.encodingSample ? (
        <OptionField
          label="Letters in this file"
          icon="format-letter-case"
          hint={`Does “${preview.encodingSample}” look right? If not, choose another set.`}
          options={ENCODING_OPTIONS}
          value={options.encoding ?? preview.encoding}
          onChange={(encoding) => changeOptions({ encoding })}
        />
      ) : null}
    </>
  );
}
