import { ActionSheet } from '../../../design-system';

/** `upload` is a result of useTemplateUpload. */
export function AddTemplateSheet({ visible, upload, onClose }) {
  return (
    <ActionSheet
      visible={visible}
      title="Add a Word template"
      actions={[
        {
          label: 'Upload your own',
          description: 'A .docx file with {{fields}} or mail merge fields',
          icon: 'file-upload-outline',
          onPress: upload.uploadFile,
        },
        {
          label: 'Starter letter',
          description: 'Ready to use, or to restyle in Word',
          icon: 'email-open-outline',
          tone: 'info',
          onPress: () => upload.addStarter('letter'),
        },
        {
          label: 'Starter proposal',
          description: 'With a table of lines and totals',
          icon: 'file-table-outline',
          tone: 'success',
          onPress: () => upload.addStarter('proposal'),
        },
      ]}
      onClose={onClose}
    />
  );
}
