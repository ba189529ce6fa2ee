import { RouteAction, RouteRow } from '../../../components';

export function IntegrationsRow() {
  return (
    <RouteRow
      icon="puzzle-outline"
      tone="primary"
      title="Integrations"
      subtitle="Mail, calendar, Excel and Word"
      route="Integrations"
    />
  );
}

/** `query` is null for results that have not been saved, which cannot have a link. */
export function LiveLinkAction({ query, onClose }) {
  return query ? (
    <RouteAction
      label="A live link"
      description="Excel refreshes these results by itself"
      icon="table-refresh"
      route="LiveLink"
      params={{ queryId: query.id }}
      onClose={onClose}
    />
  ) : null;
}
