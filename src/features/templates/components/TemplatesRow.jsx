import { RouteRow } from '../../../components';

export function TemplatesRow() {
  return (
    <RouteRow
      icon="file-document-edit-outline"
      tone="primary"
      title="Templates"
      subtitle="For e-mail, letters and labels"
      route="Templates"
    />
  );
}
