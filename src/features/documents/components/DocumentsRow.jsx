import { RouteRow } from '../../../components';

export function DocumentsRow() {
  return (
    <RouteRow
      icon="file-document-multiple-outline"
      tone="info"
      title="Documents"
      subtitle="Files on your relations and sales"
      route="Documents"
    />
  );
}
