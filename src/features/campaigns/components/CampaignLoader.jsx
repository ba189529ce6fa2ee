import { RecordFallback } from '../../../components';
import { useRecord } from '../../../sync';

/** Calls `children` with the campaign `id`, which stays current as it syncs. */
export function CampaignLoader({ id, title, children }) {
  const query = useRecord('campaigns', id);
  return query.data ? (
    children(query.data)
  ) : (
    <RecordFallback entity="campaigns" query={query} title={title} noun="campaign" />
  );
}
