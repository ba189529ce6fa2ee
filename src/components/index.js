export { useAppearance } from './AppearanceProvider';
export { DetailLayout } from './detail/DetailLayout';
export { DetailList, DetailScrollView } from './detail/DetailScrollView';
export { FieldList } from './fields/FieldList';
export { FieldValue, RecordTitle } from './fields/FieldValue';
export { isEmptyValue } from './fields/formatFieldValue';
export { useAuthorName } from './fields/useAuthorName';
export { FileButtons } from './files/FileButtons';
export { JobProgress } from './files/JobProgress';
export { UploadFallback } from './files/UploadFallback';
export { isSharedFileOfType, usePickFile } from './files/usePickFile';
export { useUploadResult } from './files/useUploadResult';
export { useFileActions } from './files/useFileActions';
export { isJobFinished, useJob } from './files/useJob';
export {
  ChipsField,
  FormChipsField,
  FormSelectField,
  FormSwitchField,
  OptionField,
} from './form/choiceFields';
export { DateField, FormDateField, FormDateRangeField, FormDateTimeField } from './form/dateFields';
export { DiscardSheet } from './form/DiscardSheet';
export { FormScreen } from './form/FormScreen';
export { FormTextField } from './form/FormTextField';
export { MoreDetails } from './form/MoreDetails';
export { RecordLoader } from './form/RecordLoader';
export {
  addressShape,
  createEmailSchema,
  createIntegerSchema,
  createTextSchema,
  EMPTY_ADDRESS,
  isEmailAddress,
} from './form/schemas';
export { useCreateAndSelect } from './form/useCreateAndSelect';
export { pickFormValues, useEditorForm, useSaveRecord } from './form/useEditorForm';
export { useDeletionProps } from './form/useDeletionProps';
export { useFormField } from './form/useFormField';
export {
  FormAddressFields,
  FormCountryField,
  FormLabelsField,
  FormOwnerField,
  useLabelOptions,
  useUserOptions,
} from './form/workspaceFields';
export { NoResults } from './list/NoResults';
export { ListSectionTitle, PagedList } from './list/PagedList';
export { useSelection } from './list/useSelection';
export { OfflineNotice } from './OfflineNotice';
export { OfflineState } from './OfflineState';
export { canChangeOwner, canDeleteRecord } from './permissions';
export { QueryErrorState } from './QueryErrorState';
export { RecordFallback } from './RecordFallback';
export { getContactName, splitContactName } from './relations/names';
export { FormContactsField } from './relations/FormContactsField';
export { attachPositions, useContactsWithPositions } from './relations/queries';
export { FormRecordField, RecordField } from './relations/RecordField';
export { RecordPicker } from './relations/RecordPicker';
export { RelationFilterSheet } from './relations/RelationFilterSheet';
export { ContactRow, LabelBadges, OrganizationRow } from './relations/RelationRows';
export { FormRichTextField } from './richText/FormRichTextField';
export { convertHtmlToText } from './richText/html';
export { HtmlView } from './richText/HtmlView';
export { RichTextInput } from './richText/RichTextInput';
export { RichTextToolbar, ToolbarButton } from './richText/RichTextToolbar';
export { RouteAction, RouteRow } from './routeRows';
export { showErrorToast } from './showErrorToast';
export { useDeleteRecord } from './useDeleteRecord';
export { useOpenUrl } from './useOpenUrl';
export { OfflineBanner } from './OfflineBanner';
export { UnsyncedMarker } from './UnsyncedMarker';
export { buildMapsUrl, formatAddress } from './relations/address';
export { NotesSection, OwnershipSection, ValueRow } from './relations/RelationDetailRows';
export { useAttentionThreshold } from './relations/useAttentionThreshold';
export { useKeptRecord } from './relations/useKeptRecord';
export { WorkspaceLogo } from './WorkspaceLogo';
